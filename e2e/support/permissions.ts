/** Makes the preview's camera and photo library refuse access. */
export function denyPermissions(page) {
  return page.evaluate(() => localStorage.setItem('crosslace-deny-permissions', 'true'));
}
