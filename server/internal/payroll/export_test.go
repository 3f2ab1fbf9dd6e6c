package payroll_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

var exportFormats = []string{"summary", "entries", "gusto", "adp", "paychex"}

func TestExportLayouts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetOvertimeRule(api.OvertimeRuleCalifornia)
	f.Exec(`UPDATE members SET email = lower(replace(display_name, ' ', '.')) || '@example.com'`)
	f.staff.CreateEntry("2027-02-01 06:00", "2027-02-01 19:00", f.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:20"))
	servertest.RequireStatus(t, f.staff.PostConfirmation(firstPeriod, 760), http.StatusOK)

	for format, expectedLines := range map[string][]string{
		"summary": {
			"\uFEFFpayroll_id,name,email,regular_hours,overtime_hours,double_time_hours,total_hours," +
				"regular_adjustment_hours,overtime_adjustment_hours,double_time_adjustment_hours," +
				"vacation_hours,sick_hours,unpaid_time_off_hours,other_time_off_hours,confirmed_at",
			"00042,Maya Chen,maya.chen@example.com,8.00,4.00,0.67,12.67,0.00,0.00,0.00,0.00,0.00,0.00,0.00,2027-03-15T09:00:00-04:00",
			",Test Admin,test.admin@example.com,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,",
		},
		"entries": {
			"\uFEFFmember,work_date,site,start,end,unpaid_break_minutes,worked_minutes,hours,source,flags,payroll_id",
			"Maya Chen,2027-02-01,,2027-02-01T06:00:00-05:00,2027-02-01T19:00:00-05:00,20,760,12.67,manual,,00042",
		},
		"gusto": {
			"last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours",
			"Chen,Maya,,00042,8.00,4.00,0.67",
		},
		"adp": {"Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount", "ABC,20270214,00042,8.00,4.00,DT,0.67"},
		"paychex": {
			"Client ID,Worker ID,Org,Job Number,Pay Component,Rate,Rate Number,Hours,Units,Line Date,Amount," +
				"Check Seq Number,Override State,Override Local,Override Local Jurisdiction,Labor Override",
			"ABC,00042,,,REG,,,8.00,,,,,,,,", "ABC,00042,,,OT,,,4.00,,,,,,,,", "ABC,00042,,,DT,,,0.67,,,,,,,,",
		},
	} {
		require.Equal(t, strings.Join(expectedLines, "\r\n")+"\r\n", f.exportText(firstPeriod, format), format)
	}
}

func TestExportRoundsOncePerMemberAndPayType(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, date := range []string{"2027-02-01", "2027-02-02", "2027-02-03"} {
		f.staff.CreateEntry(date+" 08:00", date+" 15:40")
	}

	require.Equal(t, "23.00", f.exportRows(firstPeriod, "gusto")[0]["regular_hours"])
}

func TestGustoWritesZerosForAMemberWithoutHours(t *testing.T) {
	t.Parallel()

	require.Contains(t, newFixture(t).exportText(firstPeriod, "gusto"), "Chen,Maya,,00042,0.00,0.00,0.00")
}

func TestADPFileNamePadsATwoCharacterCompanyCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE organizations SET payroll_company_code = 'AB'`)

	require.Equal(t, "attachment; filename=PRAB_EPI.csv", f.getExport(firstPeriod, "adp").Header.Get("Content-Disposition"))
}

func TestExportKeepsNamesIntactAndFormulasAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorker(f.staff, "José", `Núñez, "Jr."`, "7")
	f.staff.CreateDailyEntries(firstPeriod, 8)
	f.Exec(`UPDATE time_entries SET site_id = $1`, f.CreateSite("=1+1").ID)

	row := f.exportRows(firstPeriod, "entries")[0]

	require.Equal(t, []string{`José Núñez, "Jr."`, "'=1+1"}, []string{row["member"], row["site"]})
}

func TestNoExportCellStartsWithAFormulaCharacter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetOvertimeRule(api.OvertimeRuleCalifornia)
	f.Exec(`UPDATE organizations SET regular_earning_code = '=R', overtime_earning_code = E'\tO', double_time_earning_code = '+D'`)
	f.Exec(`UPDATE members SET email = '-a@example.com' WHERE id = $1`, f.staff.ID)
	f.setWorker(f.staff, "@First", "+Last", "-1")
	f.staff.CreateDailyEntries(firstPeriod, 13)

	for _, format := range exportFormats {
		for _, row := range f.exportRows(firstPeriod, format) {
			for column, cell := range row {
				require.NotRegexp(t, "^[-=+@\t\r]", cell, "column %s of %s", column, format)
			}
		}
	}
}

func TestVendorExportNamesMembersWithMissingValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorker(f.staff, "Maya", "Chen", "")
	f.staff.CreateDailyEntries(firstPeriod, 8)

	actual := servertest.RequireProblem(t, f.getExport(firstPeriod, "adp"), http.StatusConflict, "export_incomplete")

	require.Contains(t, actual.Detail, "Maya Chen")
	require.Len(t, actual.AdditionalProperties["members"], 1)
}

func TestExportCheckReportsMemberDefects(t *testing.T) {
	t.Parallel()
	testCases := map[api.PayrollMemberDefectCode]struct{ format, update string }{
		api.PayrollMemberDefectCodePayrollIDMissing: {"gusto", `payroll_id = ''`},
		api.PayrollMemberDefectCodePayrollIDTooLong: {"paychex", `payroll_id = left(id::text, 11)`},
		api.PayrollMemberDefectCodeFirstNameMissing: {"gusto", `first_name = ''`},
		api.PayrollMemberDefectCodeLastNameMissing:  {"gusto", `last_name = ''`},
	}
	for code, testCase := range testCases {
		t.Run(string(code), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.staff.CreateDailyEntries(firstPeriod, 8)
			f.Exec(`UPDATE members SET ` + testCase.update)

			expected := []api.PayrollMemberDefect{{MemberID: f.staff.ID, DisplayName: "Maya Chen", Codes: []api.PayrollMemberDefectCode{code}}}
			require.Equal(t, expected, f.checkFirstPeriodExport(testCase.format).Members)
		})
	}
}

func TestExportCheckRequiresOnlyTheEarningCodesInUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE organizations SET regular_earning_code = '', overtime_earning_code = '', double_time_earning_code = ''`)
	f.staff.CreateDailyEntries(firstPeriod, 8)

	require.Equal(t, []api.PayrollSettingDefect{api.PayrollSettingDefectRegularEarningCodeMissing}, f.checkFirstPeriodExport("paychex").Settings)
	require.Empty(t, f.checkFirstPeriodExport("adp").Settings)
}

func TestADPRejectsACompanyCodeThatCannotNameItsFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE organizations SET payroll_company_code = 'A/B'`)

	require.Equal(t, []api.PayrollSettingDefect{api.PayrollSettingDefectCompanyCodeInvalid}, f.checkFirstPeriodExport("adp").Settings)
}

func TestNegativeFigureIsExportedAsZeroWithARemainder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryIDs := f.staff.CreateDailyEntries(firstPeriod, 10, 10, 10, 10, 3)
	f.closePeriod(firstPeriod)
	f.voidEntry(entryIDs[0])
	f.staff.CreateDailyEntries(secondPeriod, 8)

	require.Contains(t, f.exportText(secondPeriod, "gusto"), "Chen,Maya,,00042,1.00,0.00,0.00")
	require.Equal(t, "-3.00", f.exportRows(secondPeriod, "summary")[0]["overtime_adjustment_hours"])
	require.Equal(t, &api.PayrollRemainder{OvertimeMinutes: -180}, f.findStaff(f.getReport(secondPeriod)).Remainder)
}

func TestClosedExportsNeverChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryIDs := f.staff.CreateDailyEntries(firstPeriod, 8, 8, 8, 8, 7)
	f.Exec(`UPDATE time_entries SET site_id = $1`, f.CreateSite("Depot").ID)
	f.closePeriod(firstPeriod)
	expected := map[string]string{}
	for _, format := range exportFormats {
		expected[format] = f.exportText(firstPeriod, format)
	}

	f.voidEntry(entryIDs[0])
	f.staff.CreateDailyEntries("2027-02-06", 3)
	f.setWorker(f.staff, "Mia", "Cheng", "99")
	f.Exec(`UPDATE sites SET name = 'Yard'`)
	f.Exec(`UPDATE organizations SET timezone = 'Asia/Tokyo', overtime_rule = 'none', payroll_company_code = '', regular_earning_code = 'R'`)

	for _, format := range exportFormats {
		require.Equal(t, expected[format], f.exportText(firstPeriod, format), format)
	}
}

func TestPayrollIDCanBeAddedAfterTheClose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorker(f.staff, "Maya", "Chen", "")
	f.staff.CreateDailyEntries(firstPeriod, 8)
	f.closePeriod(firstPeriod)
	servertest.RequireStatus(t, f.getExport(firstPeriod, "adp"), http.StatusConflict)

	f.setWorker(f.staff, "Maya", "Chen", "0007")

	require.Equal(t, "0007", f.exportRows(firstPeriod, "adp")[0]["File #"])
}

// reassignStaffPayrollID removes the staff member and gives their payroll id to the manager.
func (f fixture) reassignStaffPayrollID() {
	f.t.Helper()
	f.manager.RemoveMember(f.staff)
	servertest.RequireStatus(f.t, f.manager.Patch("/members/"+f.manager.ID.String(), api.MemberUpdate{PayrollID: new("00042")}), http.StatusOK)
}

func TestExportRefusesThePayrollIDOfAMemberWhoReturnedAfterItsReassignment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reassignStaffPayrollID()
	f.manager.InviteStaff(f.staff.Email)
	f.SignIn(f.staff.Email)

	f.manager.CreateDailyEntries(firstPeriod, 8)

	servertest.RequireProblem(t, f.getExport(firstPeriod, "adp"), http.StatusConflict, "export_incomplete")
}

func TestExportCheckNamesBothMembersWhoShareAPayrollID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 8)

	f.reassignStaffPayrollID()

	codes := []api.PayrollMemberDefectCode{api.PayrollMemberDefectCodePayrollIDDuplicate}
	expected := []api.PayrollMemberDefect{
		{MemberID: f.staff.ID, DisplayName: "Maya Chen", Codes: codes},
		{MemberID: f.manager.ID, DisplayName: "Test Admin", Codes: codes},
	}
	require.Equal(t, expected, f.checkFirstPeriodExport("adp").Members)
}

func TestSharedPayrollIDBlocksNothingWhenNeitherMemberIsPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setWorker(f.manager, "Noor", "Aziz", "00042")

	require.Empty(t, f.exportRows(firstPeriod, "adp"))
}
