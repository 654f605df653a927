export async function seedProgress() {}
