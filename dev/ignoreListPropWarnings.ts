/** ScrollView props that the phone needs. LegendList's web build passes them on to a DOM element. */
const PHONE_PROP_NAMES: readonly unknown[] = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** Drops React DOM's unknown-prop error for exactly those props. */
export function ignoreListPropWarnings(): void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    const [format, propName] = args;
    const isUnknownProp = typeof format === 'string' && format.startsWith('React does not recognize');
    if (!isUnknownProp || !PHONE_PROP_NAMES.includes(propName)) logError(...args);
  };
}
