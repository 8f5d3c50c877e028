export default `
  alter table users
    add contact_friends_only boolean not null default false,
    add zone_offered boolean not null default false,
    add suspended_at timestamptz;

  alter table presence add erasures int not null default 0;

  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid references users on delete set null,
    owner_id uuid references users on delete cascade,
    kind text not null check (kind in ('driver', 'meet', 'comment', 'route')),
    target_id uuid not null,
    excerpt text not null,
    reason text not null,
    details text not null,
    closed_at timestamptz,
    created_at timestamptz not null
  );
  create unique index on reports (target_id, reporter_id) where closed_at is null;
  create index on reports (reporter_id);
  create index on reports (owner_id);

  -- Finds the replies that name a driver who is being deleted.
  create function ids_in(reply text) returns text[] immutable parallel safe
    return array(select (regexp_matches(reply, '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}', 'g'))[1]);
  create index on idempotent_replies using gin (ids_in(reply));
`;
