import {foldText} from '@tablemoot/rules/text';

/** Finishes a half-typed town: "4 Elm St, portl" becomes "4 Elm St, Portland". */
export function completeAddress(typed, townName) {
  const address = typed.trim();
  const town = foldText(townName);
  for (const {index} of address.matchAll(/[^\s,]+/g)) {
    const rest = foldText(address.slice(index));
    if (rest && town.startsWith(rest))
      return address.slice(0, index) + townName;
  }
  return address;
}
