export function PasswordRecoveryScreen(): null {
  return null;
}
