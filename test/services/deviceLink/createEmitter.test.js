import { createEmitter } from '../../../src/services/deviceLink/createEmitter';

test('a listener removed during an emit does not receive that event', () => {
  const emitter = createEmitter();
  const listener = jest.fn();
  emitter.subscribe(() => unsubscribe());
  const unsubscribe = emitter.subscribe(listener);
  emitter.emit();

  expect(listener).not.toHaveBeenCalled();
});

test('a listener added during an emit does not receive that event', () => {
  const emitter = createEmitter();
  const listener = jest.fn();
  emitter.subscribe(() => emitter.subscribe(listener));
  emitter.emit();

  expect(listener).not.toHaveBeenCalled();
});
