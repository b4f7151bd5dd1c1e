import {StyleSheet, type TextStyle} from 'react-native';

/** A style for each of a set of the theme's values, made once and not on every render. */
export const stylesFrom = <Name extends string, Value>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Value>(values).map(([name, value]) => [
        name,
        styleOf(value),
      ]),
    ),
  ) as Record<Name, TextStyle>;
