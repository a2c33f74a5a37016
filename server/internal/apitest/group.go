package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
)

// The name and description of every group that CreateGroup creates.
const (
	GroupName        = "Pyrenees Roadsters"
	GroupDescription = "Weekend runs over the high passes"
)

// GroupFixture is a group and one client for each relation to it.
type GroupFixture struct {
	GroupID   uuid.UUID
	Owner     *Client
	Organizer *Client
	Member    *Client
	Pending   *Client
	Removed   *Client
	NonMember *Client
	SignedOut *Client
}

// NewGroupFixture signs up the clients of a GroupFixture and creates its group.
func (s *Server) NewGroupFixture(t testing.TB, privacy apimodel.GroupPrivacy) GroupFixture {
	t.Helper()
	return GroupFixture{
		Owner:     s.SignUp(t, "Owner"),
		Organizer: s.SignUp(t, "Organizer"),
		Member:    s.SignUp(t, "Member"),
		Pending:   s.SignUp(t, "Pending"),
		Removed:   s.SignUp(t, "Removed"),
		NonMember: s.SignUp(t, "Non-member"),
		SignedOut: s.NewSignedOutClient(),
	}.WithNewGroup(t, privacy)
}

// WithNewGroup returns the same clients in a new group.
func (f GroupFixture) WithNewGroup(t testing.TB, privacy apimodel.GroupPrivacy) GroupFixture {
	t.Helper()
	f.GroupID = f.Owner.CreateGroup(t, privacy)
	f.Owner.AddOrganizer(t, f.GroupID, f.Organizer)
	f.Owner.AddMember(t, f.GroupID, f.Member)
	f.Owner.AddMember(t, f.GroupID, f.Removed)
	f.Owner.RemoveMember(t, f.GroupID, f.Removed)
	f.Owner.AddRequester(t, f.GroupID, f.Pending)
	return f
}

// GetMemberPath returns the API path of user's membership of groupID.
func GetMemberPath(groupID uuid.UUID, user *Client) string {
	return fmt.Sprintf("/groups/%s/members/%s", groupID, user.UserID)
}

// CreateGroup creates a group that the client owns and returns its id.
func (c *Client) CreateGroup(t testing.TB, privacy apimodel.GroupPrivacy) uuid.UUID {
	t.Helper()
	input := apimodel.GroupInput{Name: GroupName, Description: new(GroupDescription), Privacy: privacy}
	return Decode[apimodel.Group](t, c.Send(t, http.MethodPost, "/groups", input)).ID
}

// GetGroup returns what the client may see of groupID.
func (c *Client) GetGroup(t testing.TB, groupID uuid.UUID) apimodel.Group {
	t.Helper()
	return Decode[apimodel.Group](t, c.Get(t, "/groups/"+groupID.String()))
}

// UpdateGroup applies patch to a group that the client owns.
func (c *Client) UpdateGroup(t testing.TB, groupID uuid.UUID, patch apimodel.GroupPatch) apimodel.Group {
	t.Helper()
	return Decode[apimodel.Group](t, c.Send(t, http.MethodPatch, "/groups/"+groupID.String(), patch))
}

// JoinGroup joins groupID, or asks to.
func (c *Client) JoinGroup(t testing.TB, groupID uuid.UUID) apimodel.Membership {
	t.Helper()
	return Decode[apimodel.Membership](t, c.Send(t, http.MethodPost, fmt.Sprintf("/groups/%s/join", groupID), nil))
}

// AddMember makes user an active member of a group that the client organizes.
func (c *Client) AddMember(t testing.TB, groupID uuid.UUID, user *Client) {
	t.Helper()
	if user.JoinGroup(t, groupID).Status == apimodel.MembershipStatusPending {
		c.Send(t, http.MethodPost, GetMemberPath(groupID, user)+"/approve", nil).RequireSuccess(t)
	}
}

// AddRequester gives user a pending request. In a public group that takes a removal first.
func (c *Client) AddRequester(t testing.TB, groupID uuid.UUID, user *Client) {
	t.Helper()
	if user.JoinGroup(t, groupID).Status == apimodel.MembershipStatusActive {
		c.RemoveMember(t, groupID, user)
		user.JoinGroup(t, groupID)
	}
}

// AddOrganizer makes user an organizer of a group that the client owns.
func (c *Client) AddOrganizer(t testing.TB, groupID uuid.UUID, user *Client) {
	t.Helper()
	c.AddMember(t, groupID, user)
	input := apimodel.MemberRoleInput{Role: apimodel.MemberRoleOrganizer}
	c.Send(t, http.MethodPut, GetMemberPath(groupID, user)+"/role", input).RequireSuccess(t)
}

// RemoveMember removes user from groupID. If user is the client, it leaves.
func (c *Client) RemoveMember(t testing.TB, groupID uuid.UUID, user *Client) {
	t.Helper()
	c.Send(t, http.MethodDelete, GetMemberPath(groupID, user), nil).RequireSuccess(t)
}
