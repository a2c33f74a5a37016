package database

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a single-row query matched nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// ViolatesConstraint reports whether err is a violation of the constraint or unique index constraintName.
func ViolatesConstraint(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}

// IsInvalidValue reports whether PostgreSQL cannot store a parameter, such as text with a NUL character.
func IsInvalidValue(err error) bool {
	return pgerrcode.IsDataException(getErrorCode(err))
}

// IsConcurrentChange reports whether a write lost against another transaction, such as the deletion of its parent row.
func IsConcurrentChange(err error) bool {
	code := getErrorCode(err)
	return code == pgerrcode.ForeignKeyViolation || pgerrcode.IsTransactionRollback(code)
}

// IsUnavailable reports whether the connection to PostgreSQL failed or was interrupted.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || pgerrcode.IsOperatorIntervention(getErrorCode(err))
}

func getErrorCode(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
