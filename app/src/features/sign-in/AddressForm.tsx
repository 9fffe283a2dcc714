import { zodResolver } from "@hookform/resolvers/zod";
import { requestLink, signInWithPassword } from "@wiki/contract/auth";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useAction } from "../../data/queries.ts";
import { beginSession } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { useDestination } from "./destination.ts";

const WithoutPassword = signInWithPassword.input.extend({ password: z.string() });

interface AddressFormProps {
  email: string;
  firstAccountKey: string | undefined;
  onMailed(email: string): void;
}

export function AddressForm({ email, firstAccountKey, onMailed }: AddressFormProps): ReactNode {
  const [withPassword, setWithPassword] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(withPassword ? signInWithPassword.input : WithoutPassword),
    defaultValues: { email, password: "" },
  });
  const link = useAction(requestLink, { onSuccess: (_, input) => onMailed(input.email) });
  const password = useAction(signInWithPassword, { onSuccess: beginSession });
  const action = withPassword ? password : link;
  const submit = handleSubmit((values) =>
    withPassword
      ? password.mutate(values)
      : link.mutate({ email: values.email, firstAccountKey, next: useDestination.getState().path }),
  );

  return (
    <>
      <Text tone="secondary">One place where you and all your AI agents work together.</Text>
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
      />
      {withPassword && (
        <FormField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          onSubmit={submit}
        />
      )}
      <Problem error={action.error} />
      <Button
        kind="filled"
        label={withPassword ? "Sign in" : "E-mail me a link"}
        busy={action.isPending}
        onPress={submit}
      />
      <Button
        kind="quiet"
        label={withPassword ? "Get a link by e-mail instead" : "Use a password instead"}
        onPress={() => setWithPassword(!withPassword)}
      />
    </>
  );
}
