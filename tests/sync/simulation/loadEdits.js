const modules = Object.values(import.meta.glob('../edits/*.js', { eager: true }));

/** A payload generator for each mutation, by name. */
export const edits = Object.assign({}, ...modules.map(module => module.edits));

/** The domain rules that must hold on the server after any sequence, by description. */
export const invariants = Object.assign({}, ...modules.map(module => module.invariants));
