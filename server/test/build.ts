/** Tests of the command run the bundle that a site installs. */
export async function setup() {
  await import('../../scripts/build-server');
}
