export async function seedDataCentre() {}
