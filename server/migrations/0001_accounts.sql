CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL DEFAULT '',
    business_name text NOT NULL DEFAULT '',
    -- The version of the user's newest record revision.
    sync_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Distinguishes a deleted user from one who is missing because a backup was restored.
CREATE TABLE deleted_accounts (
    user_id uuid PRIMARY KEY,
    deleted_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION get_session_expiry() RETURNS timestamptz
LANGUAGE sql STABLE
RETURN now() + interval '180 days';

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL DEFAULT get_session_expiry()
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Raises an SQLSTATE that src/error.rs maps to 401 unless the session is valid. As a function, it
-- lets a write or a pull authenticate in the same round trip.
CREATE FUNCTION require_session(p_user_id uuid, p_session_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_expires_at timestamptz;
BEGIN
    SELECT expires_at INTO v_expires_at
    FROM sessions
    WHERE id = p_session_id AND user_id = p_user_id AND expires_at > now();

    IF NOT FOUND THEN
        IF EXISTS (SELECT FROM deleted_accounts WHERE user_id = p_user_id) THEN
            RAISE 'account is deleted' USING ERRCODE = 'KR002';
        END IF;
        RAISE 'session is expired or revoked' USING ERRCODE = 'KR001';
    END IF;

    -- Extending at most once a day keeps other requests read-only.
    IF v_expires_at < get_session_expiry() - interval '1 day' THEN
        UPDATE sessions SET expires_at = get_session_expiry() WHERE id = p_session_id;
    END IF;
END;
$$;

-- Every way of revoking a session, a cascade included, must also close its sockets.
CREATE FUNCTION notify_session_revoked() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.user_id::text);
    RETURN NULL;
END;
$$;
CREATE TRIGGER sessions_notify_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- NULL once the code is used or cleared; the row remains to enforce the daily limit.
    code_hash bytea,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    issued_count integer NOT NULL DEFAULT 1,
    window_ends_at timestamptz NOT NULL DEFAULT now() + interval '1 day'
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL DEFAULT 1,
    window_ends_at timestamptz NOT NULL
);
