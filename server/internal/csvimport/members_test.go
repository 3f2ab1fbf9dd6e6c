package csvimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/csvtable"
	"arrivo/internal/member"
	"arrivo/internal/servertest"
)

const memberHeader = "email,name,role,payroll id,sites\n"

func findMember(t *testing.T, server *servertest.Server, email string) *api.Member {
	members, err := member.ListAll(t.Context(), server.Pool, server.Org.ID)
	require.NoError(t, err)
	for _, candidate := range members {
		if *candidate.Email == email {
			return &candidate
		}
	}
	return nil
}

func TestImportMembersStoresEveryColumn(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	depot := server.CreateSite("Depot")

	importFile(t, server.CreateAdmin(), "/imports/members", memberHeader+`Maya@Example.com,"Chen, Maya",Manager,007,depot`)

	maya := findMember(t, server, "maya@example.com")
	require.Equal(t,
		[]any{"Chen, Maya", api.RoleManager, "007", []uuid.UUID{depot.ID}, api.MemberStatusInvited},
		[]any{maya.DisplayName, maya.Role, maya.PayrollID, maya.SiteIds, maya.Status})
}

func TestImportMembersEmailsEachNewMember(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.StartJobs()

	importFile(t, server.CreateManager(), "/imports/members", memberHeader+"maya@example.com,Maya Chen")

	server.WaitUntil(func() bool { return len(server.Mailbox.ListSentTo("maya@example.com")) == 1 })
}

func TestImportMembersTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.CreateSite("Depot")
	manager, file := server.CreateManager(), memberHeader+"maya@example.com,Maya Chen,staff,007,Depot"
	importFile(t, manager, "/imports/members", file)

	rows := importFile(t, manager, "/imports/members", file)

	require.Equal(t, api.ImportActionUnchanged, rows[0].Action)
	require.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM invitations`))
}

func TestDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	rows := importFile(t, server.CreateManager(), "/imports/members?dryRun=true", memberHeader+"maya@example.com,Maya Chen")

	require.Equal(t, api.ImportActionCreate, rows[0].Action)
	require.Nil(t, findMember(t, server, "maya@example.com"))
}

func TestImportMembersAddsSitesWithoutRemovingAny(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	depot, yard, dock := server.CreateSite("Depot", staff), server.CreateSite("Yard, North"), server.CreateSite("Dock")

	importFile(t, server.CreateManager(), "/imports/members", memberHeader+staff.Email+`,Test Staff,,,"Yard, North; Dock"`)

	require.ElementsMatch(t, []uuid.UUID{depot.ID, yard.ID, dock.ID}, findMember(t, server, staff.Email).SiteIds)
}

func TestImportMembersKeepsLeadingZerosThatASpreadsheetDropped(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	importFile(t, manager, "/imports/members", memberHeader+"maya@example.com,Maya Chen,,007")

	importFile(t, manager, "/imports/members", memberHeader+"maya@example.com,Maya Chen,,7")

	require.Equal(t, "007", findMember(t, server, "maya@example.com").PayrollID)
}

func TestImportMembersAcceptsADroppedZeroThatLeavesAnotherMembersPayrollID(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	importFile(t, manager, "/imports/members", memberHeader+"maya@example.com,Maya Chen,,007\nluis@example.com,Luis Romero,,7")

	importFile(t, manager, "/imports/members", memberHeader+"maya@example.com,Maya Chen,,7\nluis@example.com,Luis Romero,,7")

	require.Equal(t, "007", findMember(t, server, "maya@example.com").PayrollID)
}

func TestImportMembersJoinsSplitNames(t *testing.T) {
	t.Parallel()
	for _, header := range []string{"First Name,Last Name,Email", "Nombre,Apellido,Correo electrónico"} {
		server := servertest.New(t)

		importFile(t, server.CreateManager(), "/imports/members", header+"\nMaya,Chen,maya@example.com")

		maya := findMember(t, server, "maya@example.com")
		require.Equal(t, []string{"Maya Chen", "Maya", "Chen"}, []string{maya.DisplayName, maya.FirstName, maya.LastName}, header)
	}
}

func TestImportMembersWithoutAnyNameColumnIsRefused(t *testing.T) {
	t.Parallel()
	response := uploadFile(t, servertest.New(t).CreateManager(), "/imports/members", "email,role\nmaya@example.com,staff")

	servertest.RequireProblem(t, response, http.StatusBadRequest, "missing_column")
}

func TestImportMembersLeavesARemovedMemberRemoved(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, staff := server.CreateManager(), server.CreateStaff()
	manager.Delete("/members/" + staff.ID.String())

	importFile(t, manager, "/imports/members", memberHeader+staff.Email+",Test Staff")

	require.Equal(t, api.MemberStatusRemoved, findMember(t, server, staff.Email).Status)
}

func TestImportMembersRefusesToDemoteAnAdmin(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateAdmin()

	rows := importFile(t, admin, "/imports/members?dryRun=true", memberHeader+admin.Email+",Test Admin,staff")

	require.Equal(t, new(api.ImportErrorCodeAdminRoleLocked), rows[0].ErrorCode)
}

func TestMemberRowErrors(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	server.Exec(`UPDATE members SET payroll_id = '900'`)
	server.CreateSite("Twin")
	server.CreateSite("Twin")
	server.CreateOrganization("Other").CreateSite("Foreign")
	expectedCodes := map[string]api.ImportErrorCode{
		"not an email,B":                     api.ImportErrorCodeInvalidEmail,
		"A@x.co,B":                           api.ImportErrorCodeDuplicate,
		"b@x.co,":                            api.ImportErrorCodeRequired,
		"b@x.co," + strings.Repeat("b", 101): api.ImportErrorCodeTooLong,
		"b@x.co,B,boss":                      api.ImportErrorCodeInvalidRole,
		"b@x.co,B,manager":                   api.ImportErrorCodeAdminRequired,
		"b@x.co,B,,1":                        api.ImportErrorCodeDuplicate,
		"b@x.co,B,,900":                      api.ImportErrorCodePayrollIDTaken,
		"b@x.co,B,,,Foreign":                 api.ImportErrorCodeUnknownSite,
		"b@x.co,B,,,Twin":                    api.ImportErrorCodeAmbiguousSite,
	}
	for line, expectedCode := range expectedCodes {
		rows := importFile(t, manager, "/imports/members?dryRun=true", memberHeader+"a@x.co,A,,1\n"+line)

		require.Equal(t, &expectedCode, rows[1].ErrorCode, line)
	}
}

func BenchmarkImportMembersAtTheRowLimit(b *testing.B) {
	var file strings.Builder
	file.WriteString(memberHeader)
	for index := range csvtable.MaxRows {
		fmt.Fprintf(&file, "member%[1]d@example.com,Member %[1]d,staff,%[1]d,Depot\n", index)
	}
	server := servertest.New(b)
	for b.Loop() {
		company := server.CreateOrganization("Large")
		company.CreateSite("Depot")
		importFile(b, company.CreateManager(), "/imports/members", file.String())
	}
}
