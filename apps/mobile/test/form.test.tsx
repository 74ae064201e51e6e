import { fireEvent, render, screen } from "@testing-library/react-native";
import { RequestFailure, timedOut } from "../src/api/errors";
import { SignInView } from "../src/ui/account/SignInView";
import { DayInput } from "../src/ui/form/DayInput";
import { OfflineContext } from "../src/ui/Offline";

function fillSignIn(onSubmit, offline = false) {
  render(
    <OfflineContext value={offline}>
      <SignInView onSubmit={onSubmit} />
    </OfflineContext>,
  );
  fireEvent.changeText(screen.getByLabelText("Email"), " Sender@Example.com ");
  fireEvent.changeText(screen.getByLabelText("Password"), "sample password");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

test.each([
  ["beside its field", { email: "Not this one." }, "Not this one."],
  ["on the form, when it names a field that is not drawn", { routeId: "Gone." }, "Refused."],
])("a refusal is shown %s", async (_where, fields, shown) => {
  fillSignIn(() => Promise.reject(new RequestFailure(400, "invalid", "Refused.", { fields })));
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test("a time-out keeps what was typed", async () => {
  const onSubmit = jest.fn().mockRejectedValue(timedOut());
  fillSignIn(onSubmit);
  await screen.findByText(/took too long/);
  expect(onSubmit).toHaveBeenCalledWith({ email: "sender@example.com", password: "sample password" });
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(" Sender@Example.com ");
});

test("offline, the submit button is disabled with a message", () => {
  fillSignIn(jest.fn(), true);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test("a day field offers only the allowed days, across months", async () => {
  const onChange = jest.fn();
  render(<DayInput label="Date" value="" allowedDays={["2027-02-12", "2027-03-28"]} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Date: Choose a date" }));
  expect(await screen.findByLabelText("Thursday 11 February 2027", {}, { timeout: 30_000 })).toBeDisabled();
  fireEvent.press(screen.getByRole("button", { name: "Next month" }));
  fireEvent.press(screen.getByLabelText("Sunday 28 March 2027"));
  expect(onChange).toHaveBeenCalledWith("2027-03-28");
});
