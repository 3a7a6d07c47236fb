/** Allows a title as it is rated now. */
export const allow = ({ id, minAge }) => ({
  itemId: id,
  isAllowed: true,
  upToAge: minAge ?? 0,
});

export const hide = ({ id }) => ({ itemId: id, isAllowed: false });

export const changeProfile = ({ owner }, { profile }, changes) =>
  owner.patch(`/profiles/${profile.id}`, changes).expect(200);
