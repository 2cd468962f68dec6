CREATE TABLE media (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    content_type text NOT NULL,
    content bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id)
);

-- JPEG and PNG are already compressed.
ALTER TABLE media ALTER COLUMN content SET STORAGE EXTERNAL;
