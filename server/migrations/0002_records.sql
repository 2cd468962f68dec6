CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    version bigint NOT NULL,
    -- Epoch milliseconds on the client's clock.
    updated_at bigint NOT NULL,
    mutation_id uuid NOT NULL,
    session_id uuid NOT NULL,
    has_conflict boolean NOT NULL DEFAULT false,
    -- NULL is a tombstone.
    data jsonb,
    PRIMARY KEY (user_id, type, id)
);
CREATE INDEX records_version_index ON records (user_id, version);

-- Append-only: one row per accepted request, losing writes and retries included.
CREATE TABLE record_revisions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    type text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    updated_at bigint NOT NULL,
    mutation_id uuid NOT NULL,
    base_mutation_id uuid,
    data jsonb,
    -- A version that is reused after a restore gets another token, which invalidates old cursors.
    cursor_token uuid NOT NULL DEFAULT gen_random_uuid(),
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, version)
);
CREATE INDEX record_revisions_record_index ON record_revisions (user_id, type, id, mutation_id);

-- A function rather than one statement with CTEs: each statement after the row lock needs a new
-- snapshot to see the write that it waited for.
CREATE FUNCTION write_record(
    p_user_id uuid,
    p_session_id uuid,
    p_type text,
    p_id text,
    p_updated_at bigint,
    p_mutation_id uuid,
    p_base_mutation_id uuid,
    p_data jsonb
) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    v_version bigint;
    v_current record;
    v_is_winner boolean;
    v_has_conflict boolean;
BEGIN
    -- This row lock makes version order equal commit order, so a pull cannot skip a late commit.
    UPDATE users SET sync_version = sync_version + 1
    WHERE id = p_user_id
    RETURNING sync_version INTO v_version;

    PERFORM require_session(p_user_id, p_session_id);

    INSERT INTO record_revisions
        (user_id, version, type, id, updated_at, mutation_id, base_mutation_id, data)
    VALUES
        (p_user_id, v_version, p_type, p_id, p_updated_at, p_mutation_id, p_base_mutation_id, p_data);

    SELECT updated_at, mutation_id, session_id, has_conflict INTO v_current
    FROM records
    WHERE user_id = p_user_id AND type = p_type AND id = p_id;

    IF NOT FOUND THEN
        INSERT INTO records (user_id, type, id, version, updated_at, mutation_id, session_id, data)
        VALUES (p_user_id, p_type, p_id, v_version, p_updated_at, p_mutation_id, p_session_id, p_data);
        RETURN;
    END IF;

    v_is_winner := (p_updated_at, p_mutation_id) > (v_current.updated_at, v_current.mutation_id);
    v_has_conflict := v_current.has_conflict;

    IF p_base_mutation_id = v_current.mutation_id THEN
        v_has_conflict := v_has_conflict AND NOT v_is_winner;
    ELSIF p_session_id <> v_current.session_id THEN
        -- A retry already has an earlier revision, and is not a new conflict.
        v_has_conflict := v_has_conflict OR NOT EXISTS (
            SELECT FROM record_revisions
            WHERE user_id = p_user_id AND type = p_type AND id = p_id
                AND mutation_id = p_mutation_id AND version < v_version
        );
    END IF;

    IF v_is_winner THEN
        UPDATE records
        SET version = v_version, has_conflict = v_has_conflict, updated_at = p_updated_at,
            mutation_id = p_mutation_id, session_id = p_session_id, data = p_data
        WHERE user_id = p_user_id AND type = p_type AND id = p_id;
    ELSE
        -- The new version makes the sender's next pull return the winner.
        UPDATE records
        SET version = v_version, has_conflict = v_has_conflict
        WHERE user_id = p_user_id AND type = p_type AND id = p_id;
    END IF;
END;
$$;
