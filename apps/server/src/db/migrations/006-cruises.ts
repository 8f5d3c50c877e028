export default `
  -- A cruise that has ended is deleted: nothing is kept of who drove where.
  create table cruises (
    id uuid primary key default gen_random_uuid(),
    leader_id uuid not null references users on delete cascade,
    route_id uuid references routes on delete set null,
    meet_id uuid unique references meets on delete set null,
    join_code text not null unique,
    title text not null,
    drive json not null,
    distance_m int not null,
    regroup_m int,
    created_at timestamptz not null,
    ends_at timestamptz not null
  );
  create index on cruises (leader_id);
  create index on cruises (route_id);

  create table cruise_members (
    cruise_id uuid references cruises on delete cascade,
    user_id uuid references users on delete cascade,
    show_to_members boolean not null,
    arrived boolean not null default false,
    removed boolean not null default false,
    wait_up_at timestamptz,
    primary key (cruise_id, user_id)
  );
  create index on cruise_members (user_id);
`;
