beforeEach(() => {
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});
