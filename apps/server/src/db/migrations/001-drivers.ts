export default `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    username text collate "C" unique,
    photo_key text,
    contact_line text,
    visibility text not null default 'friends'
      check (visibility in ('everyone', 'friends', 'hidden')),
    primary_vehicle_id uuid,
    -- No mail can reach .invalid, so only the demo can sign these accounts in.
    simulated boolean not null generated always as (email like '%@simulated.invalid') stored,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash text not null unique,
    push_token text unique,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (last_used_at);

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    wrong_tries int not null,
    expires_at timestamptz not null
  );

  create table vehicles (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    year int not null,
    make text not null,
    model text not null,
    type text not null check (type in ('JDM', 'Euro', 'Muscle', 'EV', 'Bike', 'Truck')),
    mods text[] not null default '{}',
    created_at timestamptz not null
  );
  create index on vehicles (owner_id);
  alter table users add foreign key (primary_vehicle_id) references vehicles on delete set null;
  create index on users (primary_vehicle_id);

  create table vehicle_photos (
    id uuid primary key,
    vehicle_id uuid not null references vehicles on delete cascade,
    created_at timestamptz not null
  );
  create index on vehicle_photos (vehicle_id);

  create table friendships (
    id uuid primary key default gen_random_uuid(),
    requester_id uuid not null references users on delete cascade,
    addressee_id uuid not null references users on delete cascade,
    status text not null check (status in ('pending', 'accepted', 'declined')),
    declined_at timestamptz,
    withdrawn boolean not null default false,
    created_at timestamptz not null,
    check (requester_id <> addressee_id)
  );
  create unique index on friendships (
    least(requester_id, addressee_id), greatest(requester_id, addressee_id)
  );
  create index on friendships (requester_id, addressee_id) include (status);
  create index on friendships (addressee_id, requester_id) include (status);

  create view friends (user_id, friend_id) as
    select requester_id, addressee_id from friendships where status = 'accepted'
    union all
    select addressee_id, requester_id from friendships where status = 'accepted';

  create table former_friends (
    user_id uuid references users on delete cascade,
    other_id uuid references users on delete cascade,
    primary key (user_id, other_id)
  );
  create index on former_friends (other_id);

  create table blocks (
    blocker_id uuid references users on delete cascade,
    blocked_id uuid references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id, blocker_id);

  -- Room in each page lets the constant rewrites of a row stay on that page.
  create table presence (
    user_id uuid primary key references users on delete cascade,
    lat float8,
    lng float8,
    heading float8,
    updated_at timestamptz,
    online boolean not null default false,
    heard_at timestamptz,
    epoch int not null default 0
  ) with (fillfactor = 50);
  create index on presence (user_id) where online;

  create table privacy_zones (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    lat float8 not null,
    lng float8 not null,
    radius_m float8 not null,
    created_at timestamptz not null
  );
  create index on privacy_zones (user_id);

  create table limit_uses (key text not null, expires_at timestamptz not null);
  create index on limit_uses (key, expires_at);
  create index on limit_uses (expires_at);

  create table idempotent_replies (
    key text primary key,
    user_id uuid not null references users on delete cascade,
    reply text,
    expires_at timestamptz not null
  );
  create index on idempotent_replies (user_id);
  create index on idempotent_replies (expires_at);
`;
