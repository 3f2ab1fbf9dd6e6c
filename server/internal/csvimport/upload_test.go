package csvimport_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/csvtable"
	"arrivo/internal/servertest"
)

func uploadFile(t testing.TB, manager *servertest.Member, path, text string) servertest.Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "import.csv")
	require.NoError(t, err)
	_, err = part.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return manager.Send(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

func importFile(t testing.TB, manager *servertest.Member, path, text string) []api.ImportRow {
	return servertest.RequireJSON[api.ImportResult](t, uploadFile(t, manager, path, text)).Rows
}

func TestUploadWithoutFilePartIsRefused(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	response := manager.Send(http.MethodPost, "/imports/sites", "multipart/form-data; boundary=x", []byte("--x--\r\n"))

	servertest.RequireFieldError(t, response, "file")
}

func TestUploadOverTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	response := uploadFile(t, manager, "/imports/sites", strings.Repeat("a", csvtable.MaxFileBytes+1))

	servertest.RequireProblem(t, response, http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestResultNamesIgnoredColumns(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	response := uploadFile(t, manager, "/imports/members?dryRun=true", "email,name,Phone\na@x.co,A,555")

	require.Equal(t, []string{"Phone"}, servertest.RequireJSON[api.ImportResult](t, response).IgnoredColumns)
}
