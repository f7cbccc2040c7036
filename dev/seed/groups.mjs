export async function seedGroups() {}
