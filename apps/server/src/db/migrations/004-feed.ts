export default `
  create table pings (
    id uuid primary key default gen_random_uuid(),
    sender_id uuid not null references users on delete cascade,
    message text,
    created_at timestamptz not null
  );
  create index on pings (sender_id, created_at);
  create index on pings (created_at);

  create table ping_answers (
    ping_id uuid references pings on delete cascade,
    user_id uuid references users on delete cascade,
    answer text not null check (answer in ('in', 'out')),
    primary key (ping_id, user_id)
  );
  create index on ping_answers (user_id);

  create table ping_mutes (
    user_id uuid references users on delete cascade,
    muted_id uuid references users on delete cascade,
    primary key (user_id, muted_id)
  );
  create index on ping_mutes (muted_id);

  create table notices (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    type text not null,
    actor_id uuid references users on delete cascade,
    meet_id uuid references meets on delete cascade,
    comment_id uuid references comments on delete cascade,
    ping_id uuid references pings on delete cascade,
    count int not null default 1,
    read boolean not null default false,
    push_at timestamptz not null,
    created_at timestamptz not null
  );
  create index on notices (user_id, created_at, id);
  create index on notices (created_at);
  create index on notices (actor_id);
  create index on notices (meet_id, type) where meet_id is not null;
  create index on notices (comment_id) where comment_id is not null;
  create index on notices (ping_id, user_id) where ping_id is not null;

  create table deliveries (
    notice_id uuid references notices on delete cascade,
    session_id uuid references sessions on delete cascade,
    primary key (notice_id, session_id)
  );
  create index on deliveries (session_id);

  create table activities (
    id uuid primary key default gen_random_uuid(),
    kind text not null
      check (kind in ('meet_joined', 'friend_online', 'route_posted', 'meet_created')),
    actor_id uuid not null references users on delete cascade,
    meet_id uuid references meets on delete cascade,
    route_id uuid references routes on delete cascade,
    while_hidden boolean not null,
    created_at timestamptz not null
  );
  create index on activities (actor_id, created_at, id);
  create index on activities (created_at);
  create unique index on activities (meet_id, actor_id, kind) where meet_id is not null;
  create index on activities (route_id) where route_id is not null;

  alter table routes
    add words text not null default '',
    add start point not null generated always as (
      point((stops -> 0 ->> 'lng')::float8, (stops -> 0 ->> 'lat')::float8)
    ) stored;
  update routes set words = lower(title);
  create index on routes using gist (start) where visibility = 'public';

  -- "r34_sam" is found by "r34", "sam" and "r34sam".
  create function username_words(username text) returns text immutable parallel safe
    return replace(username, '_', ' ') || ' ' || replace(username, '_', '');
  create index on users using gin (word_vector(username_words(username)));
`;
