import type { components } from './schema';

export type { paths } from './schema';

/** Every request and response schema, by its name in the OpenAPI document. */
export type Schemas = components['schemas'];

export type Address = Schemas['AddressOut'];
export type Alternative = Schemas['AlternativeOut'];
export type AnswerOption = Schemas['AnswerOptionOut'];
export type Appointment = Schemas['AppointmentOut'];
export type Article = Schemas['ArticleOut'];
export type Capabilities = Schemas['CapabilitiesOut'];
export type Category = PestSummary['category'];
export type ConfidenceBand = Identification['confidenceBand'];
export type Conversation = Schemas['ConversationOut'];
export type ErrorCode = ErrorResponse['error']['code'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Identification = Schemas['IdentificationOut'];
export type LegalPage = Schemas['LegalPageOut'];
export type Message = Schemas['MessageOut'];
export type Order = Schemas['OrderOut'];
export type OrderLine = Schemas['OrderLineOut'];
export type OrderStatus = Order['status'];
export type Pest = Schemas['PestOut'];
export type PestSummary = Schemas['PestSummaryOut'];
export type PhoneNumber = Schemas['PhoneNumberOut'];
export type Plan = Schemas['PlanOut'];
export type Product = Schemas['ProductOut'];
export type Question = Schemas['QuestionOut'];
export type Quote = Schemas['QuoteOut'];
export type QuoteLine = Schemas['QuoteLineOut'];
export type QuotedItem = Schemas['QuotedItemOut'];
export type Result = Schemas['ResultOut'];
export type SavedAddress = Schemas['SavedAddressOut'];
export type ShippingCountry = Schemas['ShippingCountryOut'];
export type Turn = Schemas['TurnOut'];
export type User = Schemas['UserOut'];
export type Variant = Schemas['VariantOut'];
export type Withdrawal = Schemas['WithdrawalOut'];
