package csvimport

import (
	"strings"

	"github.com/google/uuid"

	"arrivo/internal/api"
)

// siteIndex finds sites by name, ignoring case and spacing.
type siteIndex map[string][]api.Site

func getSiteKey(name string) string { return strings.ToLower(collapseSpaces(name)) }

func indexSites(sites []api.Site, status api.SiteStatus) siteIndex {
	index := siteIndex{}
	for _, site := range sites {
		if key := getSiteKey(site.Name); site.Status == status {
			index[key] = append(index[key], site)
		}
	}
	return index
}

// findSite returns nil for an unknown name, and an error when several sites have it.
func (index siteIndex) findSite(column api.ImportColumn, name string) (*api.Site, *cellError) {
	switch matches := index[getSiteKey(name)]; len(matches) {
	case 0:
		return nil, nil
	case 1:
		return &matches[0], nil
	default:
		return nil, newCellError(api.ImportErrorCodeAmbiguousSite, column, name, "must name only one active site")
	}
}

// siteListSeparators are tried in order, so a site's name may hold any separator later than the one that the list uses.
var siteListSeparators = []string{"\n", ";", "|", ","}

// resolveSiteList returns the sites that a member's cell names.
func (index siteIndex) resolveSiteList(text string, separators []string) ([]uuid.UUID, *cellError) {
	text = strings.TrimSpace(text)
	site, failure := index.findSite(api.ImportColumnSites, text)
	switch {
	case failure != nil || text == "":
		return nil, failure
	case site != nil:
		return []uuid.UUID{site.ID}, nil
	case len(separators) == 0:
		return nil, newCellError(api.ImportErrorCodeUnknownSite, api.ImportColumnSites, text, "must name active sites")
	}
	var siteIDs []uuid.UUID
	for part := range strings.SplitSeq(text, separators[0]) {
		partIDs, failure := index.resolveSiteList(part, separators[1:])
		if failure != nil {
			return nil, failure
		}
		siteIDs = append(siteIDs, partIDs...)
	}
	return siteIDs, nil
}
