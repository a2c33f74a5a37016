package sharepage

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"camber/server/internal/groupaccess"
)

func (p *pages) buildGroupPage(r *http.Request) (page, error) {
	groupID, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	return p.buildGroupPageByID(r.Context(), groupID)
}

func (p *pages) buildGroupPageByID(ctx context.Context, groupID uuid.UUID) (page, error) {
	group, err := p.db.GetGroup(ctx, groupID)
	if err != nil {
		return page{}, fmt.Errorf("get group %s: %w", groupID, err)
	}
	groupPage := page{Template: "group.html", Title: group.Name, AppPath: "g/" + groupID.String()}
	if nonMember := (groupaccess.Access{Group: group}); !nonMember.CanViewDetails() {
		groupPage.Eyebrow = "Private group"
		groupPage.Description = "Only members see this group’s events and who’s in it. Ask to join, and an organizer will answer."
		groupPage.CoverURL = getCoverURL(groupID, nil)
		groupPage.ActionLabel = "Request to join"
		return groupPage, nil
	}
	groupPage.Eyebrow = "Public group · " + formatMemberCount(group.MemberCount)
	groupPage.Description = cmp.Or(group.Description, "A driving group on Camber that anyone can join.")
	groupPage.CoverURL = getCoverURL(groupID, group.CoverURL)
	groupPage.ActionLabel = "Join group"
	return groupPage, nil
}

func formatMemberCount(memberCount int) string {
	if memberCount == 1 {
		return "1 member"
	}
	return numberPrinter.Sprintf("%d members", memberCount)
}
