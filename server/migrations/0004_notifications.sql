-- PostgreSQL delivers these notifications at commit, to every server process.

create function notify_sequence_advanced() returns trigger language plpgsql as $$
begin
    perform pg_notify('registra_events', json_build_object(
        'type', 'sequence_advanced', 'workspace_id', new.id, 'sequence', new.last_sequence
    )::text);
    return null;
end
$$;

create trigger workspaces_notify after update of last_sequence on workspaces
    for each row execute function notify_sequence_advanced();

-- The argument names the column that holds the id of the user or app token.
create function notify_access_revoked() returns trigger language plpgsql as $$
begin
    perform pg_notify('registra_events', json_build_object(
        'type', 'access_revoked', 'principal_id', to_jsonb(old) -> tg_argv[0]
    )::text);
    return null;
end
$$;

create trigger sessions_notify after delete on sessions
    for each row execute function notify_access_revoked('user_id');

create trigger members_notify after update of is_removed on members
    for each row when (new.is_removed) execute function notify_access_revoked('user_id');

create trigger app_tokens_notify after delete on app_tokens
    for each row execute function notify_access_revoked('id');
