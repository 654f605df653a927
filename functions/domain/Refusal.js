/**
 * A request that the rules reject, so that a retry cannot succeed unchanged.
 * `message` is shown to the user; `details.field` names the form field that it belongs to.
 */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }

  static fromJSON({ code, message, details }) {
    return new Refusal(code, message, details);
  }
}

export function createNotFoundRefusal() {
  return new Refusal('not_found', 'This item was deleted or is no longer available.');
}

export function createForbiddenRefusal(message = 'You don’t have permission to do this.') {
  return new Refusal('forbidden', message);
}
