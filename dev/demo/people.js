function buildPerson(displayName, role, description) {
  const email = `${displayName.split(' ')[0].toLowerCase()}@lanternpost.example`;
  return { displayName, email, role, description };
}

/** The invented staff of the demo studio, who are also the dev page's test logins. */
export const DEMO_PEOPLE = {
  meera: buildPerson('Meera Iyer', 'admin', 'Admin'),
  kabir: buildPerson('Kabir Shah', 'coordinator', 'Coordinator'),
  arun: buildPerson('Arun Rao', 'member', 'Member, editor'),
  nila: buildPerson('Nila Prakash', 'member', 'Member, colourist'),
  sameer: buildPerson('Sameer Khan', 'member', 'Member, VFX artist'),
  tara: buildPerson('Tara Bose', 'member', 'Member, sound designer'),
};
