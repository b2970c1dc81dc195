// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        Action: "create" | "update" | "delete";
        Activity: {
            code: string;
            colorId?: string | null;
            /**
             * Format: int64
             * @description In minor units of the workspace's currency.
             */
            defaultRateMinor?: number | null;
            name: string;
            taxCodeId?: string | null;
        };
        /** @description An accepted change, with what the server recorded about it. */
        AuditEntry: {
            action: components["schemas"]["Action"];
            /**
             * Format: uuid
             * @description Null for a signed-in user.
             */
            appTokenId?: string | null;
            /**
             * Format: date-time
             * @description The change's timestamp, clamped to `receivedAt`.
             */
            at: string;
            /** @description By field: every superseded field, and every field that differed from `oldValues`. */
            conflicts: {
                [key: string]: components["schemas"]["Conflict"];
            };
            /** Format: uuid */
            entityId: string;
            /** @description An `EntityType`, or `workspace`, `member` or `appToken`. */
            entityType: string;
            /** @description Another app wrote master data or settings in centralized mode. */
            flagged: boolean;
            /** @description SHA-256 of the previous entry's `hash` and the RFC 8785 form of this entry without `hash`. */
            hash: string;
            /** Format: uuid */
            id: string;
            newValues: {
                [key: string]: string | number | boolean | null;
            };
            oldValues: {
                [key: string]: string | number | boolean | null;
            };
            /**
             * Format: int64
             * @description The same record's previous entry; null for its first.
             */
            previousSequence?: number | null;
            /** Format: date-time */
            receivedAt: string;
            /** @description By id: the names that the record and each referenced record had then. */
            recordLabels: {
                [key: string]: components["schemas"]["RecordLabel"];
            };
            /**
             * Format: int64
             * @description 1, 2, 3… per workspace, without gaps.
             */
            sequence: number;
            sourceApp: string;
            /**
             * Format: uuid
             * @description Null for an app token.
             */
            userId?: string | null;
            /** @description The member's display name, or the app token's name. */
            userName: string;
        };
        BreakTime: {
            end: string;
            name: string;
            /** @default false */
            paid: boolean;
            start: string;
        };
        /** @description A record's patch, which becomes its audit entry once accepted. */
        Change: {
            action: components["schemas"]["Action"];
            /**
             * Format: date-time
             * @description The timestamp of each field in `newValues`.
             */
            at: string;
            /** Format: uuid */
            entityId: string;
            entityType: components["schemas"]["EntityType"];
            /**
             * Format: uuid
             * @description The idempotency key.
             */
            id: string;
            newValues: {
                [key: string]: string | number | boolean | null;
            };
            /** @default {} */
            oldValues: {
                [key: string]: string | number | boolean | null;
            };
            sourceApp: string;
        };
        ChangeResult: {
            /** @description Present when `status` is `rejected`. */
            error?: components["schemas"]["ErrorDetail"] | null;
            /**
             * Format: uuid
             * @description Null when the change's `id` is unreadable.
             */
            id?: string | null;
            /** @enum {string} */
            status: "accepted" | "rejected";
        };
        Color: {
            hex: string;
            name: string;
        };
        Conflict: {
            /** @enum {string} */
            outcome: "applied" | "superseded";
            /** @description The field's value when the change arrived. */
            storedValue: string | number | boolean | null;
        };
        CreateWorkspaceRequest: {
            currencyCode: string;
            /** @description The creator's name in the audit trail. */
            displayName: string;
            language?: string | null;
            /** @enum {string|null} */
            mode?: "centralized" | "decentralized" | null;
            name: string;
            /** @enum {string|null} */
            paperSize?: "A4" | "Letter" | null;
        };
        Customer: {
            categoryId?: string | null;
            city?: string | null;
            code: string;
            colorId?: string | null;
            contactName?: string | null;
            country?: string | null;
            email?: string | null;
            name: string;
            notes?: string | null;
            paymentTermId?: string | null;
            phone?: string | null;
            postalCode?: string | null;
            state?: string | null;
            street?: string | null;
            taxCodeId?: string | null;
            vatNumber?: string | null;
        };
        CustomerCategory: {
            colorId?: string | null;
            name: string;
        };
        Document: {
            title: string;
            customerId?: string | null;
            /** @description Null until the file is uploaded. */
            fileKey?: string | null;
            /** @enum {string} */
            kind: "report" | "dashboard" | "upload";
            mimeType: string;
            /** Format: int64 */
            sizeBytes: number;
            /** @enum {string} */
            uploadState: "pending" | "uploaded" | "failed";
        };
        Employee: {
            categoryId?: string | null;
            code: string;
            colorId?: string | null;
            email?: string | null;
            firstName: string;
            /**
             * Format: int64
             * @description In minor units of the workspace's currency.
             */
            hourlyCost?: number | null;
            lastName: string;
            phone?: string | null;
            /** Format: date */
            startDate?: string | null;
        };
        EmployeeCategory: {
            colorId?: string | null;
            name: string;
        };
        /** @enum {string} */
        EntityType: "activity" | "breakTime" | "color" | "customer" | "customerCategory" | "document" | "employee" | "employeeCategory" | "holiday" | "image" | "invoiceLayout" | "paymentTerm" | "raise" | "relatedInvoice" | "relatedQuote" | "resource" | "settings" | "taxCode";
        /** @enum {string} */
        ErrorCode: "already_member" | "bad_request" | "code_in_use" | "forbidden" | "history_changed" | "internal_error" | "invalid_credentials" | "invalid_field" | "invalid_token" | "last_admin" | "member_removed" | "method_not_allowed" | "not_found" | "payload_too_large" | "rate_limited" | "record_in_use" | "record_not_found" | "reference_not_found" | "service_unavailable" | "unauthorized" | "wrong_password";
        /** @description Why a request or a change was refused. `message` is technical English; apps translate `code`. */
        ErrorDetail: {
            code: components["schemas"]["ErrorCode"];
            field?: string | null;
            message: string;
        };
        /** @description The body of every response with a 4xx or 5xx status. */
        ErrorResponse: {
            error: components["schemas"]["ErrorDetail"];
        };
        Holiday: {
            /** Format: date */
            date: string;
            name: string;
            /** @default false */
            recurringYearly: boolean;
        };
        Image: {
            /** @description Null until the file is uploaded. */
            fileKey?: string | null;
            /** Format: int64 */
            height: number;
            name: string;
            /** Format: int64 */
            sizeBytes: number;
            /** Format: int64 */
            width: number;
        };
        InvoiceLayout: {
            footerText?: string | null;
            headerText?: string | null;
            logoImageId?: string | null;
            name: string;
            /** @enum {string} */
            paperSize: "A4" | "Letter";
            /** @default false */
            showTaxBreakdown: boolean;
        };
        PaymentTerm: {
            /** Format: int64 */
            daysDue: number;
            /** Format: int64 */
            discountDays?: number | null;
            /** Format: double */
            discountPercent?: number | null;
            name: string;
        };
        /** @description At most 500 items: changed records first, and audit entries once the records are complete. */
        PullResponse: {
            auditEntries: components["schemas"]["AuditEntry"][];
            cursor: string;
            hasMore: boolean;
            /** @description False once every record up to `latestSequence` has been sent. */
            hasMoreRecords: boolean;
            /**
             * Format: int64
             * @description The sequence of the workspace's newest audit entry.
             */
            latestSequence: number;
            records: components["schemas"]["PulledRecord"][];
            /** Format: date-time */
            serverTime: string;
            /** @description The caller's current membership; null for an app token. */
            workspace?: components["schemas"]["WorkspaceSummary"] | null;
        };
        /** @description A record as pulled: these shared fields, and beside them every field of its entity type. */
        PulledRecord: {
            active: boolean;
            /** Format: date-time */
            createdAt: string;
            deleted: boolean;
            /** @description An `EntityType`; a newer server may send further types. */
            entityType: string;
            /** Format: uuid */
            id: string;
            /**
             * Format: int64
             * @description The sequence of the record's newest audit entry.
             */
            sequence: number;
            sourceApp: string;
            /** Format: date-time */
            updatedAt: string;
            /**
             * Format: uuid
             * @description Null when an app token wrote last.
             */
            updatedBy?: string | null;
            /** Format: uuid */
            workspaceId: string;
        } & {
            [key: string]: unknown;
        };
        /** @description At most 1,000 changes of at most 256 KB each, merged in order. */
        PushRequest: {
            changes: components["schemas"]["Change"][];
        };
        /** @description One result per change, in the order of the request. */
        PushResponse: {
            results: components["schemas"]["ChangeResult"][];
            /** Format: date-time */
            serverTime: string;
        };
        Raise: {
            /** @enum {string} */
            type: "percent" | "amount";
            /** @enum {string} */
            appliesTo: "weekend" | "evening" | "holiday" | "custom";
            fromTime?: string | null;
            name: string;
            toTime?: string | null;
            /**
             * Format: double
             * @description A percentage up to 500, or an integer amount in minor units, depending on `type`.
             */
            value: number;
        };
        RecordLabel: {
            code?: string | null;
            hex?: string | null;
            name: string;
        };
        RelatedInvoice: {
            /** @description Null means the workspace's currency. */
            currencyCode?: string | null;
            customerId: string;
            /** Format: date */
            date: string;
            number: string;
            status: string;
            /**
             * Format: int64
             * @description In minor units of `currencyCode`; negative for a credit.
             */
            totalMinor: number;
        };
        RelatedQuote: {
            /** @description Null means the workspace's currency. */
            currencyCode?: string | null;
            customerId: string;
            /** Format: date */
            date: string;
            number: string;
            status: string;
            /**
             * Format: int64
             * @description In minor units of `currencyCode`; negative for a credit.
             */
            totalMinor: number;
        };
        Resource: {
            /** Format: int64 */
            capacity?: number | null;
            colorId?: string | null;
            kind?: string | null;
            name: string;
        };
        /** @enum {string} */
        Role: "admin" | "user";
        Settings: {
            /** @enum {string} */
            addressFormat: "streetFirst" | "streetFirstWithState" | "postalCodeFirst" | "postalCodeFirstWithState";
            currencyCode: string;
            defaultCustomerCategoryId?: string | null;
            defaultCustomerColorId?: string | null;
            defaultEmployeeCategoryId?: string | null;
            defaultEmployeeColorId?: string | null;
            /**
             * Format: int64
             * @description Null shows all history.
             * @enum {integer|null}
             */
            historyMonths?: 3 | 6 | 12 | 24 | null;
            /** @enum {string} */
            imageQuality: "low" | "medium" | "high";
            /** @description Null follows each device's language. */
            language?: string | null;
            /** @enum {string} */
            mode: "centralized" | "decentralized";
            /** @enum {string} */
            paperSize: "A4" | "Letter";
        };
        TaxCode: {
            description?: string | null;
            code: string;
            /** Format: double */
            ratePercent: number;
        };
        /** @description A workspace, with the caller's role and display name in it. */
        WorkspaceSummary: {
            displayName: string;
            /** Format: uuid */
            id: string;
            name: string;
            role: components["schemas"]["Role"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
