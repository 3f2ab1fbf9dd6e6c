package payroll

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"arrivo/internal/api"
	"arrivo/internal/problem"
)

// maxDefectsInDetail bounds an error's text. Its extensions list every defect.
const maxDefectsInDetail = 20

var missingEarningCodeDefects = [payTypeCount]api.PayrollSettingDefect{
	api.PayrollSettingDefectRegularEarningCodeMissing,
	api.PayrollSettingDefectOvertimeEarningCodeMissing,
	api.PayrollSettingDefectDoubleTimeEarningCodeMissing,
}

// checkWorkers returns the lines that the file can hold, and the defects of the members whose hours it cannot.
// A member with nothing to pay is left out when their values are incomplete. They are named only when they share the
// payroll id of a member who is paid, because either id may be the wrong one.
func (v vendorLayout) checkWorkers(lines []line) (validLines []line, defects []api.PayrollMemberDefect) {
	lineCountsByPayrollID, isPaidByPayrollID := map[string]int{}, map[string]bool{}
	for _, line := range lines {
		lineCountsByPayrollID[line.worker.payrollID]++
		if line.hasPay() {
			isPaidByPayrollID[line.worker.payrollID] = true
		}
	}
	defects = []api.PayrollMemberDefect{}
	for _, line := range lines {
		codes := v.checkWorker(line.worker, lineCountsByPayrollID[line.worker.payrollID] > 1)
		sharesPaidID := slices.Contains(codes, api.PayrollMemberDefectCodePayrollIDDuplicate) && isPaidByPayrollID[line.worker.payrollID]
		if len(codes) == 0 {
			validLines = append(validLines, line)
		} else if line.hasPay() || sharesPaidID {
			defects = append(defects, api.PayrollMemberDefect{MemberID: line.memberID, DisplayName: line.displayName, Codes: codes})
		}
	}
	return validLines, defects
}

// hasPay reports whether the line has hours or an adjustment of any pay type.
func (l line) hasPay() bool { return !l.worked.IsZero() || !l.sumAdjustments().IsZero() }

func (v vendorLayout) checkWorker(worker worker, isPayrollIDShared bool) []api.PayrollMemberDefectCode {
	var codes []api.PayrollMemberDefectCode
	switch {
	case worker.payrollID == "":
		codes = append(codes, api.PayrollMemberDefectCodePayrollIDMissing)
	case v.maxPayrollIDLength > 0 && utf8.RuneCountInString(worker.payrollID) > v.maxPayrollIDLength:
		codes = append(codes, api.PayrollMemberDefectCodePayrollIDTooLong)
	case isPayrollIDShared:
		codes = append(codes, api.PayrollMemberDefectCodePayrollIDDuplicate)
	}
	if v.requiresName && worker.firstName == "" {
		codes = append(codes, api.PayrollMemberDefectCodeFirstNameMissing)
	}
	if v.requiresName && worker.lastName == "" {
		codes = append(codes, api.PayrollMemberDefectCodeLastNameMissing)
	}
	return codes
}

// checkSettings requires an earning code only when some line has that pay type.
func (v vendorLayout) checkSettings(batch vendorBatch, lines []line) []api.PayrollSettingDefect {
	defects := []api.PayrollSettingDefect{}
	if v.companyCodePattern != nil {
		if batch.companyCode == "" {
			defects = append(defects, api.PayrollSettingDefectCompanyCodeMissing)
		} else if !v.companyCodePattern.MatchString(batch.companyCode) {
			defects = append(defects, api.PayrollSettingDefectCompanyCodeInvalid)
		}
	}
	for _, payType := range v.codedPayTypes {
		if batch.earningCodes[payType] == "" && slices.ContainsFunc(lines, func(line line) bool { return line.hasPayType(payType) }) {
			defects = append(defects, missingEarningCodeDefects[payType])
		}
	}
	return defects
}

// getCheckError returns the 409 that names the defects in check, or nil when it has none.
func getCheckError(format api.PayrollExportFormat, check api.PayrollExportCheck) error {
	var descriptions []string
	for _, defect := range check.Settings {
		descriptions = append(descriptions, string(defect))
	}
	for _, defect := range check.Members {
		descriptions = append(descriptions, fmt.Sprintf("%s %v", defect.DisplayName, defect.Codes))
	}
	if len(descriptions) == 0 {
		return nil
	}
	if omittedCount := len(descriptions) - maxDefectsInDetail; omittedCount > 0 {
		descriptions = append(descriptions[:maxDefectsInDetail], fmt.Sprintf("and %d more", omittedCount))
	}
	return problem.NewConflict("export_incomplete", "format %s needs values that are missing or invalid: %s", format, strings.Join(descriptions, "; ")).
		WithExtension("members", check.Members).WithExtension("settings", check.Settings)
}
