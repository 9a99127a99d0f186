import type { ReactNode } from "react";

import ForgotPasswordScreen from "./ForgotPasswordScreen";
import ResetPasswordScreen from "./ResetPasswordScreen";
import SignInScreen from "./SignInScreen";
import { RootStack, SCREEN_OPTIONS } from "../navigation/navigators";

export default function AuthNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </RootStack.Navigator>
  );
}
