export async function seedWorkHours() {}
