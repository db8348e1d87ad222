import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { useFormFactor } from "../../shared/formFactor";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import type { CodeRequest } from "./hooks";

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }) {
  const { isTablet } = useFormFactor();
  const [{ request, awaitsCode }, setStep] = useState<{ request?: CodeRequest; awaitsCode?: boolean }>({});
  return (
    <View style={[styles.form, isTablet && styles.lowered]}>
      {request && awaitsCode ? (
        <CodeStep request={request} onBack={() => setStep({ request })} onSignedIn={onSignedIn} />
      ) : (
        <EmailStep earlier={request} onSent={(sent) => setStep({ request: sent, awaitsCode: true })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: "center", width: "100%", maxWidth: 420, gap: space.lg },
  lowered: { marginTop: space.xl * 2 },
});
