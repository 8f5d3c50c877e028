export default `
  create extension if not exists pg_trgm;

  -- A copy of the installed regions' places, made by the server. A set is searched once complete.
  create table place_sets (id uuid primary key, complete boolean not null default false);
  create table places (
    set_id uuid not null references place_sets on delete cascade,
    number int not null,
    label text not null,
    words text,
    spot point not null,
    primary key (set_id, number)
  );
  create index on places using gist (spot);
  create index on places using gin (to_tsvector('simple', words)) where words is not null;
  create index on places using gin (words gin_trgm_ops) where words is not null;

  create table routes (
    id uuid primary key default gen_random_uuid(),
    author_id uuid not null references users on delete cascade,
    title text not null,
    visibility text not null check (visibility in ('public', 'friends')),
    stops jsonb not null,
    avoid_motorways boolean not null,
    path json,
    turns json,
    distance_m int,
    duration_s int,
    climb_m int,
    elevation_m float8[],
    created_at timestamptz not null
  );
  create index on routes (created_at, id) where visibility = 'public';
  create index on routes (author_id, created_at, id);

  create table ratings (
    route_id uuid references routes on delete cascade,
    user_id uuid references users on delete cascade,
    stars int not null check (stars between 1 and 5),
    primary key (route_id, user_id)
  );
  create index on ratings (user_id);
`;
