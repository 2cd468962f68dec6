CREATE TYPE notice_category AS ENUM ('legal', 'update', 'news');

CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    category notice_category NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    title_en text,
    body_en text,
    published_at timestamptz NOT NULL DEFAULT now() CHECK (isfinite(published_at))
);

CREATE TABLE notice_reads (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
    read_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, notice_id)
);

CREATE TYPE feedback_type AS ENUM ('bug', 'request');

CREATE TABLE feedback (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    type feedback_type NOT NULL,
    text text NOT NULL,
    screenshot_url text,
    app_version text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id)
);
