export async function seedCollections() {}
