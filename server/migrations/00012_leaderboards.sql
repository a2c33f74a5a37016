-- +goose Up
-- The XP index omits the user id so that equal values are deduplicated, which makes counting a rank cheap.
CREATE INDEX ON users (xp) WHERE NOT ghost_mode;
CREATE INDEX ON users (id) WHERE ghost_mode;

-- Sum of drive_sessions.xp_earned by the week of started_at, stored so that the weekly leaderboard can use an index.
CREATE TABLE weekly_xp_totals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Monday, 00:00 UTC.
    week_start timestamptz NOT NULL,
    xp integer NOT NULL,
    -- week_start comes first, so that one week's keys share few index pages.
    PRIMARY KEY (week_start, user_id) INCLUDE (xp)
);
CREATE INDEX ON weekly_xp_totals (week_start, xp) INCLUDE (user_id);
CREATE INDEX ON weekly_xp_totals (user_id);

-- +goose StatementBegin
CREATE FUNCTION update_weekly_xp_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        UPDATE weekly_xp_totals SET xp = xp - OLD.xp_earned
        WHERE user_id = OLD.user_id AND week_start = date_trunc('week', OLD.started_at, 'UTC')
            -- During the cascade from a deleted user, a second update of the row would fail its foreign key check.
            AND EXISTS (SELECT 1 FROM users WHERE id = OLD.user_id);
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO weekly_xp_totals (user_id, week_start, xp)
        VALUES (NEW.user_id, date_trunc('week', NEW.started_at, 'UTC'), NEW.xp_earned)
        ON CONFLICT (user_id, week_start) DO UPDATE SET xp = weekly_xp_totals.xp + excluded.xp;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_weekly_xp_total AFTER INSERT OR DELETE OR UPDATE OF xp_earned, started_at ON drive_sessions
FOR EACH ROW EXECUTE FUNCTION update_weekly_xp_total();
