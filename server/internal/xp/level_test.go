package xp_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/xp"
)

func TestCalculateLevel(t *testing.T) {
	t.Parallel()
	for totalXP, expected := range map[int]int{0: 1, 99: 1, 100: 2, 36_099: 19, 36_100: 20} {
		assert.Equal(t, expected, xp.CalculateLevel(totalXP), "totalXP %d", totalXP)
	}
}
