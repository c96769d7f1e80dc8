import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

/** The screen of each route. A route with `isSheet` renders a `SheetScreen` over the previous screen. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes]: { component: ComponentType<ScreenProps<Routes[Name]>>; isSheet?: boolean };
};
