create table users (
    id uuid primary key default gen_random_uuid(),
    -- Trimmed and lower-cased, as in every other table.
    email text not null unique,
    -- An Argon2 PHC string; null until the user sets a password.
    password_hash text,
    created_at timestamptz(3) not null default now()
);

-- A session token only names its row, so deleting the row revokes it.
create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    device_name text,
    is_from_magic_link boolean not null,
    created_at timestamptz(3) not null default now(),
    last_used_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null
);

create index sessions_by_user on sessions (user_id);

-- One row per address: a new mail replaces the previous link and code.
create table magic_links (
    email text primary key,
    token_hash bytea not null unique,
    code_hash bytea not null,
    code_attempt_count integer not null default 0,
    language text not null,
    expires_at timestamptz(3) not null
);

-- Fixed-window counters, shared by all server processes.
create table rate_limits (
    key text primary key,
    request_count integer not null,
    expires_at timestamptz(3) not null
);
