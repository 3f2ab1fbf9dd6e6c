package payroll

import (
	"regexp"
	"strings"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/overtime"
)

type payType int

const (
	regularPay payType = iota
	overtimePay
	doubleTimePay
	payTypeCount
)

func indexByPayType(split overtime.Split) [payTypeCount]int {
	return [payTypeCount]int{split.RegularMinutes, split.OvertimeMinutes, split.DoubleTimeMinutes}
}

// vendorBatch holds the values that all rows of a vendor file share.
type vendorBatch struct {
	periodEnd    calendar.Date
	companyCode  string
	earningCodes [payTypeCount]string
}

// vendorLayout describes the import file of one payroll system.
type vendorLayout struct {
	header []string
	// companyCodePattern is nil when the layout has no company code.
	companyCodePattern *regexp.Regexp
	// codedPayTypes are written with their earning code.
	codedPayTypes []payType
	requiresName  bool
	// maxPayrollIDLength is 0 when the layout sets no limit.
	maxPayrollIDLength int
	// formatFileName is nil when the vendor accepts any name.
	formatFileName func(vendorBatch) string
	formatRecords  func(vendorBatch, line) [][]string
}

var vendorLayouts = map[api.PayrollExportFormat]vendorLayout{
	api.PayrollExportFormatGusto: {
		header:        []string{"last_name", "first_name", "title", "gusto_employee_id", "regular_hours", "overtime_hours", "double_overtime_hours"},
		requiresName:  true,
		formatRecords: formatGustoRecords,
	},
	api.PayrollExportFormatAdp: {
		header:             []string{"Co Code", "Batch ID", "File #", "Reg Hours", "O/T Hours", "Hours 3 Code", "Hours 3 Amount"},
		companyCodePattern: regexp.MustCompile(`^[A-Za-z0-9]{2}[A-Za-z0-9_]?$`),
		codedPayTypes:      []payType{doubleTimePay},
		formatFileName:     formatADPFileName,
		formatRecords:      formatADPRecords,
	},
	api.PayrollExportFormatPaychex: {
		header: []string{
			"Client ID", "Worker ID", "Org", "Job Number", "Pay Component", "Rate", "Rate Number", "Hours", "Units", "Line Date", "Amount",
			"Check Seq Number", "Override State", "Override Local", "Override Local Jurisdiction", "Labor Override",
		},
		companyCodePattern: regexp.MustCompile(`^.{1,8}$`),
		codedPayTypes:      []payType{regularPay, overtimePay, doubleTimePay},
		maxPayrollIDLength: 10,
		formatRecords:      formatPaychexRecords,
	},
}

// hasPayType reports whether the line has hours or an adjustment of that pay type, even when they cancel out.
func (l line) hasPayType(payType payType) bool {
	return indexByPayType(l.worked)[payType] != 0 || indexByPayType(l.sumAdjustments())[payType] != 0
}

func (l line) formatPayableHours(payType payType) string {
	payable, _ := l.splitPayable()
	return formatHours(indexByPayType(payable)[payType])
}

// formatGustoRecords writes zeros, because Gusto keeps its previous value for a blank.
func formatGustoRecords(_ vendorBatch, line line) [][]string {
	return [][]string{{
		escapeText(line.worker.lastName), escapeText(line.worker.firstName), "", escapeText(line.worker.payrollID),
		line.formatPayableHours(regularPay), line.formatPayableHours(overtimePay), line.formatPayableHours(doubleTimePay),
	}}
}

func formatADPFileName(batch vendorBatch) string {
	const companyCodeLength = 3
	return "PR" + batch.companyCode + strings.Repeat("_", max(0, companyCodeLength-len(batch.companyCode))) + "EPI.csv"
}

func formatADPRecords(batch vendorBatch, line line) [][]string {
	doubleTimeCode, doubleTimeHours := "", ""
	if line.hasPayType(doubleTimePay) {
		doubleTimeCode, doubleTimeHours = escapeText(batch.earningCodes[doubleTimePay]), line.formatPayableHours(doubleTimePay)
	}
	return [][]string{{
		escapeText(batch.companyCode), batch.periodEnd.UTC().Format("20060102"), escapeText(line.worker.payrollID),
		line.formatPayableHours(regularPay), line.formatPayableHours(overtimePay), doubleTimeCode, doubleTimeHours,
	}}
}

func formatPaychexRecords(batch vendorBatch, line line) [][]string {
	var records [][]string
	for payType := range payTypeCount {
		if line.hasPayType(payType) {
			records = append(records, []string{
				escapeText(batch.companyCode), escapeText(line.worker.payrollID), "", "", escapeText(batch.earningCodes[payType]), "", "",
				line.formatPayableHours(payType), "", "", "", "", "", "", "", "",
			})
		}
	}
	return records
}
