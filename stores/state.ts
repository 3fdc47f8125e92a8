import {
  type ObservableBaseFns,
  observablePrimitive,
  type ObservablePrimitiveBaseFns,
} from '@legendapp/state';

export type State<Value> = ObservablePrimitiveBaseFns<Value>;
export type ReadonlyState<Value> = ObservableBaseFns<Value>;

/**
 * An observable whose value is only ever replaced whole. Legend State mutates an object in place when a child
 * is set, which React Compiler's memoization would miss; a primitive observable has no children to set.
 */
export function createState<Value>(initialValue: Value): State<Value> {
  return observablePrimitive<Value>(initialValue);
}
