export async function startProviderStandIns() {
  return {env: {}, close() {}};
}
