export async function seedSchedules() {}
