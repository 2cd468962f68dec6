-- One statement, so the cursor check, the head and the page come from one snapshot.
-- $1 user id, $2 session id, $3 last version, $4 head version, $5 head token
SELECT
    EXISTS (
        SELECT FROM record_revisions WHERE user_id = $1 AND version = $4 AND cursor_token = $5
    ) AS "is_cursor_known!",
    head.version AS "head_version?",
    head.cursor_token AS "head_token?",
    page.last_version,
    page.records AS "records!: JsonColumn<Box<RawValue>>"
FROM require_session($1, $2)
CROSS JOIN (
    SELECT max(version) AS last_version, coalesce(json_agg(record), '[]') AS records
    FROM (
        SELECT type, id, version, updated_at AS "updatedAt", mutation_id AS "mutationId",
            has_conflict AS "hasConflict", data
        FROM records
        WHERE user_id = $1 AND version > $3
        ORDER BY version
        LIMIT 500
    ) AS record
) AS page
LEFT JOIN (
    SELECT version, cursor_token FROM record_revisions
    WHERE user_id = $1
    ORDER BY version DESC
    LIMIT 1
) AS head ON true
