export async function seedTeamLog() {}
