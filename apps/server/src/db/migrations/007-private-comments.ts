export default `
  alter table comments add is_private boolean not null default false;
  update comments set is_private = true from meets where meets.id = meet_id and meets.is_private;
`;
