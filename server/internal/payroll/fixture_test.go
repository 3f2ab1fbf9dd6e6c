package payroll_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// The starts of consecutive biweekly periods.
const (
	firstPeriod  = "2027-02-01"
	secondPeriod = "2027-02-15"
	thirdPeriod  = "2027-03-01"
)

// fixture is an organization with weekly overtime and complete payroll codes, on the day after the third period.
type fixture struct {
	*servertest.Server
	t       *testing.T
	manager *servertest.Member
	staff   *servertest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := servertest.New(t)
	f := fixture{Server: server, t: t, manager: server.CreateAdmin(), staff: server.CreateStaff()}
	f.Exec(`UPDATE organizations SET overtime_rule = 'weekly', payroll_company_code = 'ABC',
		regular_earning_code = 'REG', overtime_earning_code = 'OT', double_time_earning_code = 'DT'`)
	f.setWorker(f.staff, "Maya", "Chen", "00042")
	f.SetTime("2027-03-15 09:00")
	return f
}

func (f fixture) setWorker(member *servertest.Member, firstName, lastName, payrollID string) {
	f.Exec(`UPDATE members SET display_name = $2::text || ' ' || $3::text, first_name = $2, last_name = $3, payroll_id = $4 WHERE id = $1`,
		member.ID, firstName, lastName, payrollID)
}

func (f fixture) voidEntry(id uuid.UUID) {
	f.Exec(`UPDATE time_entries SET state = 'voided' WHERE id = $1`, id)
}

func (f fixture) getReport(periodStart string) api.PayrollReport {
	f.t.Helper()
	return servertest.RequireJSON[api.PayrollReport](f.t, f.manager.Get("/payroll/"+periodStart))
}

func (f fixture) postClose(periodStart string) servertest.Response {
	return f.manager.Post("/payroll/"+periodStart+"/close", nil)
}

func (f fixture) closePeriod(periodStart string) api.PayrollReport {
	f.t.Helper()
	return servertest.RequireJSON[api.PayrollReport](f.t, f.postClose(periodStart))
}

// findStaff returns the line of the fixture's staff member.
func (f fixture) findStaff(report api.PayrollReport) api.PayrollMember {
	f.t.Helper()
	for _, member := range report.Members {
		if member.MemberID == f.staff.ID {
			return member
		}
	}
	require.FailNow(f.t, "the report has no line for the staff member")
	return api.PayrollMember{}
}

func (f fixture) getExport(periodStart, format string) servertest.Response {
	return f.manager.Get("/payroll/" + periodStart + "/export?format=" + format)
}

func (f fixture) exportText(periodStart, format string) string {
	f.t.Helper()
	response := f.getExport(periodStart, format)
	servertest.RequireStatus(f.t, response, http.StatusOK)
	return string(response.Body)
}

// exportRows returns the rows of an export, keyed by column name.
func (f fixture) exportRows(periodStart, format string) []map[string]string {
	f.t.Helper()
	content := bytes.TrimPrefix([]byte(f.exportText(periodStart, format)), []byte("\uFEFF"))
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(f.t, err)
	rows := make([]map[string]string, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, name := range records[0] {
			rows[rowIndex][name] = record[columnIndex]
		}
	}
	return rows
}

func (f fixture) checkFirstPeriodExport(format string) api.PayrollExportCheck {
	f.t.Helper()
	return servertest.RequireJSON[api.PayrollExportCheck](f.t, f.manager.Get("/payroll/"+firstPeriod+"/export-check?format="+format))
}
