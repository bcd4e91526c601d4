/** A copy of one of the page's templates, with `texts` filled in by selector. */
export function fromTemplate(id, texts = {}) {
  const element = document.importNode(document.getElementById(id).content.firstElementChild, true);
  for (const [selector, text] of Object.entries(texts))
    element.querySelector(selector).textContent = text;
  return element;
}

export async function whileDisabled(control, work) {
  control.disabled = true;
  try {
    await work();
  } finally {
    control.disabled = false;
  }
}
