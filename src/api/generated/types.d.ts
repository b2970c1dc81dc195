// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a sign-in link and code */
        post: operations["requestMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the page that opens the app */
        get: operations["getLinkPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a link or code */
        post: operations["verifyMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password */
        post: operations["logIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set the password and end the other sessions */
        post: operations["setPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End this session */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the signed-in devices */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out a device */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspaces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a workspace */
        post: operations["createWorkspace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workspace": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Rename the workspace
         * @description Requires the admin role.
         */
        patch: operations["renameWorkspace"];
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member (admin) or leave */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** Change a member (admin) or one's own display name */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the open invitations
         * @description Requires the admin role.
         */
        get: operations["listInvitations"];
        put?: never;
        /**
         * Mail or renew an invitation
         * @description Requires the admin role.
         */
        post: operations["createInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Withdraw an invitation
         * @description Requires the admin role.
         */
        delete: operations["withdrawInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept one's own invitation */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the app tokens
         * @description Requires the admin role.
         */
        get: operations["listAppTokens"];
        put?: never;
        /**
         * Create an app token
         * @description Requires the admin role.
         */
        post: operations["createAppToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app-tokens/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Revoke an app token
         * @description Requires the admin role.
         */
        delete: operations["revokeAppToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merge a batch of changes */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a page of records and audit entries */
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Receive change notifications over a WebSocket
         * @description Send `LiveCredentials` first. The server sends a `LiveNotification` at once, after each commit, and in answer to the text `ping`. It closes with 4401 when the token is invalid or revoked, and with 4403 when the membership is.
         */
        get: operations["openLiveConnection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Verify the hash chain and the stored records
         * @description Requires the admin role.
         */
        get: operations["verifyAuditTrail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a file of at most 50 MB */
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{fileKey}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file */
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AcceptInvitationRequest: {
            displayName: string;
        };
        /** @description The signed-in user, with their workspaces and open invitations. */
        Account: {
            invitations: components["schemas"]["ReceivedInvitation"][];
            user: components["schemas"]["User"];
            workspaces: components["schemas"]["WorkspaceSummary"][];
        };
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
        AppToken: {
            access: components["schemas"]["AppTokenAccess"];
            /** @description Whether the token may write quotes and invoices. */
            canWriteRelated: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /**
             * Format: date-time
             * @description Accurate to a minute; null until the first use.
             */
            lastUsedAt?: string | null;
            /** @description The only `sourceApp` that the token may send. */
            name: string;
        };
        /**
         * @description What an app token may do with master data, settings and files.
         * @enum {string}
         */
        AppTokenAccess: "readOnly" | "readWrite";
        /** @description The workspace's app tokens, newest first. */
        AppTokenList: {
            appTokens: components["schemas"]["AppToken"][];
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
        /** @description The result of recomputing the hash chain and replaying the audit trail. */
        AuditVerification: {
            /** Format: int64 */
            entryCount: number;
            /** @description Set when the chain is intact, but replaying it does not yield the stored records. */
            firstInvalidRecord?: components["schemas"]["RecordIdentifier"] | null;
            /**
             * Format: int64
             * @description Set when the hash chain is broken.
             */
            firstInvalidSequence?: number | null;
            /** @description Null when `valid` is true. */
            reason?: components["schemas"]["VerificationFailure"] | null;
            valid: boolean;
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
        CreateAppTokenRequest: {
            access: components["schemas"]["AppTokenAccess"];
            /** @default false */
            canWriteRelated: boolean;
            /** @description The app's `sourceApp`; never `registra`. */
            name: string;
        };
        CreateInvitationRequest: {
            email: string;
            /** @description The mail's language tag. Defaults to the workspace's language setting, then to English. */
            language?: string | null;
            role: components["schemas"]["Role"];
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
        /** @description The only response that holds the token's secret. */
        CreatedAppToken: {
            access: components["schemas"]["AppTokenAccess"];
            /** @description Whether the token may write quotes and invoices. */
            canWriteRelated: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /**
             * Format: date-time
             * @description Accurate to a minute; null until the first use.
             */
            lastUsedAt?: string | null;
            /** @description The only `sourceApp` that the token may send. */
            name: string;
            token: string;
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
        /** @description The server and its database are available. */
        Health: {
            status: string;
            version: string;
        };
        Holiday: {
            /** Format: date */
            date: string;
            name: string;
            /** @default false */
            recurringYearly: boolean;
        };
        IdPath: {
            /** Format: uuid */
            id: string;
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
        /** @description An open invitation, as the workspace's admins see it. */
        Invitation: {
            /** Format: date-time */
            createdAt: string;
            email: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: uuid */
            id: string;
            invitedByName: string;
            role: components["schemas"]["Role"];
        };
        /** @description The open invitations, newest first. */
        InvitationList: {
            invitations: components["schemas"]["Invitation"][];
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
        LinkQuery: {
            /** @default  */
            token: string;
        };
        /** @description The first message that a client sends on the live connection. */
        LiveCredentials: {
            token: string;
            /** Format: uuid */
            workspaceId: string;
        };
        /** @description The only message that the server sends on the live connection. */
        LiveNotification: {
            /**
             * Format: int64
             * @description The sequence of the workspace's newest audit entry.
             */
            sequence: number;
        };
        LoginRequest: {
            deviceName?: string | null;
            email: string;
            password: string;
        };
        MagicLinkRequest: {
            email: string;
            /** @description The mail's language tag. Languages other than `nl` and `pt` get English. */
            language?: string | null;
        };
        /** @description The same whether or not the address may sign in. */
        MagicLinkResponse: Record<string, never>;
        Member: {
            displayName: string;
            email: string;
            /** Format: date-time */
            joinedAt: string;
            role: components["schemas"]["Role"];
            /** Format: uuid */
            userId: string;
        };
        /** @description The current members, by display name. */
        MemberList: {
            members: components["schemas"]["Member"][];
        };
        MemberPath: {
            /** Format: uuid */
            userId: string;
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
        PullQuery: {
            /** @description The `cursor` of the previous page; omitted on the first sync. */
            since?: string | null;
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
        /** @description An open invitation, as its recipient sees it. */
        ReceivedInvitation: {
            /** Format: uuid */
            id: string;
            invitedByName: string;
            role: components["schemas"]["Role"];
            workspaceName: string;
        };
        RecordIdentifier: {
            entityType: string;
            /** Format: uuid */
            id: string;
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
        RenameWorkspaceRequest: {
            name: string;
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
        Session: {
            /** Format: date-time */
            createdAt: string;
            deviceName?: string | null;
            /** Format: uuid */
            id: string;
            /** @description Whether this is the session that made the request. */
            isCurrent: boolean;
            /**
             * Format: date-time
             * @description Accurate to a minute.
             */
            lastUsedAt: string;
        };
        /** @description The current session first, then by last use. */
        SessionList: {
            sessions: components["schemas"]["Session"][];
        };
        SetPasswordRequest: {
            /** @description Required, except for 15 minutes after signing in with a magic link. */
            currentPassword?: string | null;
            password: string;
        };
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
        /** @description A new session's bearer token, with its account. */
        SignInResponse: {
            invitations: components["schemas"]["ReceivedInvitation"][];
            token: string;
            user: components["schemas"]["User"];
            workspaces: components["schemas"]["WorkspaceSummary"][];
        };
        /** @description A stored file of the workspace. */
        StoredFile: {
            /** @description The SHA-256 of the content, in lower-case hexadecimal. */
            fileKey: string;
        };
        TaxCode: {
            description?: string | null;
            code: string;
            /** Format: double */
            ratePercent: number;
        };
        /** @description An omitted field keeps its value. */
        UpdateMemberRequest: {
            displayName?: string | null;
            role?: components["schemas"]["Role"] | null;
        };
        User: {
            email: string;
            hasPassword: boolean;
            /** Format: uuid */
            id: string;
        };
        VerificationFailure: "entry_missing" | "entry_altered" | "head_mismatch" | "record_altered" | "record_missing" | "record_unaudited";
        /** @description Either `token`, from the link, or `email` with the six-digit `code`. */
        VerifyMagicLinkRequest: {
            code?: string | null;
            deviceName?: string | null;
            email?: string | null;
            token?: string | null;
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
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server and its database are available. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestMagicLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MagicLinkRequest"];
            };
        };
        responses: {
            /** @description The same whether or not the address may sign in. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MagicLinkResponse"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getLinkPage: {
        parameters: {
            query?: {
                token?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description HTML content */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyMagicLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Either `token`, from the link, or `email` with the six-digit `code`. */
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyMagicLinkRequest"];
            };
        };
        responses: {
            /** @description A new session's bearer token, with its account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description A new session's bearer token, with its account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetPasswordRequest"];
            };
        };
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user, with their workspaces and open invitations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The current session first, then by last use. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionList"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createWorkspace: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateWorkspaceRequest"];
            };
        };
        responses: {
            /** @description A workspace, with the caller's role and display name in it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceSummary"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renameWorkspace: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RenameWorkspaceRequest"];
            };
        };
        responses: {
            /** @description A workspace, with the caller's role and display name in it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceSummary"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The current members, by display name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberList"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateMember: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        /** @description An omitted field keeps its value. */
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateMemberRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listInvitations: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The open invitations, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationList"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createInvitation: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateInvitationRequest"];
            };
        };
        responses: {
            /** @description An open invitation, as the workspace's admins see it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdrawInvitation: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptInvitationRequest"];
            };
        };
        responses: {
            /** @description A workspace, with the caller's role and display name in it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkspaceSummary"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAppTokens: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The workspace's app tokens, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppTokenList"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createAppToken: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateAppTokenRequest"];
            };
        };
        responses: {
            /** @description The only response that holds the token's secret. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedAppToken"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeAppToken: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description no content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        /** @description At most 1,000 changes of at most 256 KB each, merged in order. */
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description One result per change, in the order of the request. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page; omitted on the first sync. */
                since?: string | null;
            };
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most 500 items: changed records first, and audit entries once the records are complete. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    openLiveConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description websocket upgrade */
            101: {
                headers: {
                    connection?: "upgrade";
                    upgrade?: "websocket";
                    "sec-websocket-key"?: string;
                    "sec-websocket-protocol"?: string;
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyAuditTrail: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The result of recomputing the hash chain and replaying the audit trail. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditVerification"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadFile: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description A stored file of the workspace. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredFile"];
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadFile: {
        parameters: {
            query?: never;
            header: {
                "X-Workspace-Id": string;
            };
            path: {
                /** @description The SHA-256 of the content, in lower-case hexadecimal. */
                fileKey: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description byte stream */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": unknown;
                };
            };
            /** @description The body of every response with a 4xx or 5xx status. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
