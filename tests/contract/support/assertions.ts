export const anyUuid = expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const anyTimestamp = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/);

export function expectNoContent({ status, body }) {
  expect({ status, body }).toEqual({ status: 204, body: undefined });
}

export function expectError({ status, body }, expectedStatus, code, fields = {}) {
  expect({ status, body }).toEqual({
    status: expectedStatus,
    body: { code, message: expect.any(String), fields },
  });
}

export function expectFieldErrors(reply, fields) {
  expectError(reply, 422, 'validation_failed', fields);
}
