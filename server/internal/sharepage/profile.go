package sharepage

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/geo"
	"camber/server/internal/xp"
)

// The app's member colours, in its order.
var avatarColors = []string{"#0E67C7", "#8E24AA", "#C2410C", "#00796B", "#C62F35", "#4F46E5"}

// userView is the input of the "avatar" template, and all that a page may show of a users row.
type userView struct {
	ID          uuid.UUID
	DisplayName string
	AvatarURL   *string
	AvatarColor string
	Initials    string
	Level       int
	IsRallyPro  bool
	Unit        string
}

type counterView struct {
	Value string
	Label string
}

type profileView struct {
	User          userView
	TotalXP       string
	LevelProgress float64
	Counters      []counterView
	Cars          []carView
}

func (p *pages) buildProfilePage(r *http.Request) (page, error) {
	userID, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	user, err := p.db.GetUser(r.Context(), userID)
	if err != nil {
		return page{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	if user.DisplayName == "" {
		return page{}, apperror.NewNotFound("profile", userID)
	}
	totals, err := p.db.GetProfile(r.Context(), database.GetProfileParams{UserID: userID, ViewerID: uuid.Nil})
	if err != nil {
		return page{}, fmt.Errorf("get profile of user %s: %w", userID, err)
	}
	cars, err := p.listCarViews(r.Context(), userID)
	if err != nil {
		return page{}, fmt.Errorf("list cars of user %s: %w", userID, err)
	}
	view := buildProfileView(user, totals, cars)
	return page{
		Template:    "profile.html",
		Title:       user.DisplayName,
		Eyebrow:     "Driver profile",
		Description: fmt.Sprintf("Level %d on Camber, with %s %s driven.", view.User.Level, formatWholeDistance(totals.DistanceKm, user.Unit), user.Unit),
		CoverURL:    getCoverURL(userID, nil),
		AppPath:     "u/" + userID.String(),
		Data:        view,
	}, nil
}

func buildProfileView(user database.User, totals database.GetProfileRow, cars []carView) profileView {
	level := xp.CalculateLevel(user.Xp)
	levelStartXP, levelEndXP := xp.CalculateLevelThreshold(level), xp.CalculateLevelThreshold(level+1)
	return profileView{
		User:          buildUserView(user),
		TotalXP:       numberPrinter.Sprint(user.Xp),
		LevelProgress: float64(user.Xp-levelStartXP) / float64(levelEndXP-levelStartXP),
		Counters: []counterView{
			{numberPrinter.Sprint(totals.DriveCount), "Drives"},
			{formatWholeDistance(totals.DistanceKm, user.Unit), user.Unit},
			{numberPrinter.Sprint(totals.RouteCount), "Routes"},
			{numberPrinter.Sprint(totals.CarCount), "Cars"},
			{numberPrinter.Sprint(totals.GroupCount), "Groups"},
		},
		Cars: cars,
	}
}

func buildUserView(user database.User) userView {
	var initials []rune
	for word := range strings.FieldsSeq(user.DisplayName) {
		initials = append(initials, []rune(word)[0])
	}
	level := xp.CalculateLevel(user.Xp)
	return userView{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		AvatarURL:   user.AvatarURL,
		AvatarColor: chooseByID(user.ID, avatarColors),
		Initials:    strings.ToUpper(string(initials[:min(2, len(initials))])),
		Level:       level,
		IsRallyPro:  level >= xp.RallyProLevel,
		Unit:        user.Unit,
	}
}

// formatWholeDistance returns distanceKm as a rounded number of unit, without the unit's name.
func formatWholeDistance(distanceKm float64, unit string) string {
	if unit == string(apimodel.DistanceUnitMi) {
		return numberPrinter.Sprintf("%.0f", distanceKm/geo.KmPerMile)
	}
	return numberPrinter.Sprintf("%.0f", distanceKm)
}
