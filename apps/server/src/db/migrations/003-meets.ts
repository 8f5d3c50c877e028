export default `
  -- Indexes words that the server has already made plain, without Postgres's own parser.
  create function word_vector(words text) returns tsvector immutable parallel safe
    return array_to_tsvector(array_remove(string_to_array(words, ' '), ''));

  create table meets (
    id uuid primary key default gen_random_uuid(),
    host_id uuid references users on delete set null,
    title text not null,
    words text not null,
    description text not null,
    types text[] not null,
    lat float8 not null,
    lng float8 not null,
    place_label text not null,
    time_zone text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    is_private boolean not null,
    join_code text,
    status text not null default 'scheduled'
      check (status in ('scheduled', 'live', 'ended', 'cancelled')),
    route_id uuid references routes on delete set null,
    announcement text,
    announced_at timestamptz,
    revision int not null default 0,
    created_at timestamptz not null
  );
  create index on meets (host_id, ends_at);
  create index on meets (route_id) where route_id is not null;
  create unique index on meets (join_code) where status in ('scheduled', 'live');
  create index on meets (starts_at) where status in ('scheduled', 'live');
  create index on meets using gist (point(lng, lat)) where status in ('scheduled', 'live');
  create index on meets using gin (word_vector(words)) where status in ('scheduled', 'live');

  create table meet_access (
    meet_id uuid references meets on delete cascade,
    user_id uuid references users on delete cascade,
    primary key (meet_id, user_id)
  );
  create index on meet_access (user_id);

  create table removed_guests (
    meet_id uuid references meets on delete cascade,
    user_id uuid references users on delete cascade,
    primary key (meet_id, user_id)
  );
  create index on removed_guests (user_id);

  create table rsvps (
    meet_id uuid references meets on delete cascade,
    user_id uuid references users on delete cascade,
    state text not null check (state in ('going', 'interested')),
    seen_announcement_at timestamptz,
    updated_at timestamptz not null,
    primary key (meet_id, user_id)
  );
  create index on rsvps (user_id);

  create view guests (meet_id, user_id) as
    select meet_id, user_id from rsvps
    union
    select meet_id, user_id from meet_access;

  create table comments (
    id uuid primary key default gen_random_uuid(),
    meet_id uuid not null references meets on delete cascade,
    author_id uuid not null references users on delete cascade,
    body text not null,
    created_at timestamptz not null
  );
  create index on comments (meet_id, created_at, id);
  create index on comments (author_id);
`;
