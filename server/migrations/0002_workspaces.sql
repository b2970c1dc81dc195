-- Every write inside a workspace first locks this row, so commit order equals sequence order.
create table workspaces (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    owner_id uuid not null references users,
    created_at timestamptz(3) not null default now(),
    -- The sequence, hash and receipt time of the newest audit entry.
    last_sequence bigint not null default 0,
    last_hash text not null default '',
    last_received_at timestamptz(3) not null default 'epoch'
);

create table members (
    workspace_id uuid not null references workspaces,
    user_id uuid not null references users,
    display_name text not null,
    role text not null check (role in ('admin', 'user')),
    -- The row stays, so that a former member gets `member_removed` instead of `forbidden`.
    is_removed boolean not null default false,
    joined_at timestamptz(3) not null default now(),
    primary key (workspace_id, user_id)
);

create index members_by_user on members (user_id);

create table invitations (
    workspace_id uuid not null references workspaces,
    id uuid not null default gen_random_uuid(),
    email text not null,
    role text not null check (role in ('admin', 'user')),
    invited_by_name text not null,
    created_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null,
    primary key (workspace_id, id),
    unique (email, workspace_id)
);

create table app_tokens (
    workspace_id uuid not null references workspaces,
    id uuid not null default gen_random_uuid(),
    -- The app's sourceApp. Not unique, so that a token can be replaced without downtime.
    name text not null,
    access text not null check (access in ('readOnly', 'readWrite')),
    can_write_related boolean not null,
    token_hash bytea not null unique,
    created_at timestamptz(3) not null default now(),
    last_used_at timestamptz(3),
    primary key (workspace_id, id)
);
