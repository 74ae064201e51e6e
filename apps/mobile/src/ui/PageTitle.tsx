/** A phone has no tab to name. */
export const PageTitle = (_props: { title: string }): null => null;
