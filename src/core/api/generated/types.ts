// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server is answering */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a one-time sign-in code */
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session, creating the account on first use */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out this device */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out every device */
        delete: operations["revokeAllSessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start a passkey sign-in */
        post: operations["createPasskeySignInOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a passkey assertion for a session */
        post: operations["signInWithPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my passkeys */
        get: operations["listPasskeys"];
        put?: never;
        /** Add a passkey */
        post: operations["registerPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/passkeys/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start adding a passkey */
        post: operations["createPasskeyRegistrationOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a passkey */
        delete: operations["removePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple/nonce": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start an Apple sign-in */
        post: operations["createAppleNonce"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an Apple identity token for a session */
        post: operations["signInWithApple"];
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
        /** Read my account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete my account and anonymise its history */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Set up or edit my profile */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/account/username-availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check whether a username is free, ignoring case */
        get: operations["checkUsernameAvailability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save my shipping address */
        put: operations["saveAddress"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or remove my profile photo */
        put: operations["replaceAvatar"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion-blockers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the unsettled trades that block deleting my account */
        get: operations["listDeletionBlockers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Associate this domain with the iOS app, for links and passkeys */
        get: operations["getAppleAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Associate this domain with the Android app, for links and passkeys */
        get: operations["getAndroidAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app/{section}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Offer to open a link in the app */
        get: operations["getLinkPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the catalogue’s brands, largest first */
        get: operations["listBrands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search shoes by name, nickname or SKU, most popular first */
        get: operations["searchShoes"];
        put?: never;
        /** Add an unlisted shoe for review, or get the shoe that already has its SKU */
        post: operations["submitUnlistedShoe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/resubmit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Correct my unlisted shoe and send it for another review */
        post: operations["resubmitUnlistedShoe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stock-images/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a shoe’s stock image */
        get: operations["getStockImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoe-submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the unlisted shoes that wait for review, oldest first */
        get: operations["listShoeSubmissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve an unlisted shoe, with a value and optional corrections */
        post: operations["approveShoe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merge an unlisted shoe into an approved one */
        post: operations["mergeShoe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an unlisted shoe, which stays private to its submitter */
        post: operations["declineShoe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a photo, which stays private until it is attached */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo. Evidence and unattached uploads need a permitted bearer token */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search, sort and filter my Closet */
        get: operations["listCloset"];
        put?: never;
        /** Add a pair */
        post: operations["addClosetItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closet/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read my Closet’s totals, and the brands and sizes in it */
        get: operations["getClosetSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closet/bulk-willingness": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set the willingness of several pairs, skipping locked ones */
        post: operations["setWillingnessOfItems"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closet/bulk-delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete several pairs, skipping those in a trade or a pending offer */
        post: operations["deleteClosetItems"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/closet/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read one of my pairs, or another member’s public pair */
        get: operations["getPairDetail"];
        put?: never;
        post?: never;
        /** Delete a pair */
        delete: operations["deleteClosetItem"];
        options?: never;
        head?: never;
        /** Edit a pair, expiring the pending offers that no longer match it */
        patch: operations["updateClosetItem"];
        trace?: never;
    };
    "/closet/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm a returned pair’s listing, so that it can be offered again */
        post: operations["confirmListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}/closet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search, sort and filter a member’s public pairs */
        get: operations["listMemberCloset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wishlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search my Wishlist, newest first */
        get: operations["listWishlist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wishlist/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the count of my Wishlist and the sizes of each shoe on it */
        get: operations["getWishlistSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wishlist/{shoeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add a shoe to my Wishlist, or replace its sizes */
        put: operations["saveWishlistItem"];
        post?: never;
        /** Remove a shoe from my Wishlist */
        delete: operations["removeWishlistItem"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}/wishlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a member’s Wishlist, marking the shoes of mine that they want */
        get: operations["listMemberWishlist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Show how each row of a spreadsheet would be imported, and store nothing */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my imports that added pairs, newest first */
        get: operations["listRecentImports"];
        put?: never;
        /** Add the valid rows of a spreadsheet to my Closet in one transaction */
        post: operations["importPairs"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove an import’s pairs, except those in an offer or a trade */
        post: operations["undoImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/closet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download my Closet as a CSV file that imports back to the same pairs */
        get: operations["exportCloset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a CSV file to fill in */
        get: operations["getImportTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a shoe with its market data */
        get: operations["getShoeDetail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/trades": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a shoe’s completed trades, newest first */
        get: operations["listShoeTrades"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shoes/{id}/owners": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the pairs of a shoe that I can ask for, mutual matches first */
        get: operations["listShoeOwners"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my pending offers, or those that ended without a trade, newest first */
        get: operations["listOffers"];
        put?: never;
        /** Send an offer */
        post: operations["createOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/action-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the offers and trades that are waiting for me */
        get: operations["getActionCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Price a draft offer or counter, leaving out the pairs that it cannot hold */
        get: operations["getOfferQuote"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an offer with every version of its negotiation */
        get: operations["getOffer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/counter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace an offer that I received with my own; `from` is the caller */
        post: operations["counterOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an offer that I received, which locks its pairs and starts a trade */
        post: operations["acceptOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an offer that I received */
        post: operations["declineOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel an offer that I sent */
        post: operations["cancelOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a payment, refund or payout event */
        post: operations["receivePaymentWebhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/shipping": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a tracking event */
        post: operations["receiveShippingWebhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/support": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a support console event */
        post: operations["receiveSupportWebhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my active or settled trades, newest first */
        get: operations["listTrades"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read one of my trades */
        get: operations["getTrade"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create the payment that my card then authorises */
        post: operations["startCheckout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/pay": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Capture my authorised payment */
        post: operations["payTrade"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shipments/{id}/label": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download my inbound label, or any label as an authenticator */
        get: operations["getLabel"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change or confirm where this trade’s parcel is sent to me */
        put: operations["changeTradeAddress"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/confirm-receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm that my onward or return parcel arrived */
        post: operations["confirmReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspection-queues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the entries of each console queue */
        get: operations["getQueueCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspection-queues/{queue}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a console queue, oldest first */
        get: operations["listQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parcel-lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find a trade by QR payload, code or tracking number */
        get: operations["lookUpParcel"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a trade as the centre sees it */
        get: operations["getInspection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/sides/{userId}/receive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that a side’s parcel is at the centre */
        post: operations["receiveParcel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/sides/{userId}/verdict": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Pass or fail some or all of a side’s pairs */
        post: operations["recordVerdicts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/sides/{userId}/dispatch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dispatch the onward or return parcel that is addressed to a side */
        post: operations["dispatchParcel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/sides/{userId}/review-decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Uphold or overturn another authenticator’s fail */
        post: operations["decideReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/sides/{userId}/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enter the address that a trader gave to support for a held parcel */
        post: operations["addressHeldParcel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/shipments/{shipmentId}/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a parcel delivered or lost */
        post: operations["resolveShipment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/refunds/{refundId}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send an unresolved refund again */
        post: operations["retryRefund"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{tradeId}/payouts/{payoutId}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Release a compensation payout, or send a failed payout again */
        post: operations["confirmPayout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask a second authenticator to review my side’s fail */
        post: operations["requestReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find collectors by the start of their username */
        get: operations["searchMembers"];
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
        /** Read a collector’s public profile */
        get: operations["getMemberProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}/followers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a collector’s followers, newest first */
        get: operations["listFollowers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members that a collector follows, newest first */
        get: operations["listFollowing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{userId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a collector to the support team */
        post: operations["reportMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follows/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List collectors to follow */
        get: operations["listSuggestedCollectors"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follows/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow a collector */
        put: operations["followMember"];
        post?: never;
        /** Unfollow a collector */
        delete: operations["unfollowMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the collectors that I have blocked */
        get: operations["listBlockedMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a collector, ending follows and pending offers between us */
        put: operations["blockMember"];
        post?: never;
        /** Unblock a collector */
        delete: operations["unblockMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed/for-you": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List ready-made offers, best match first */
        get: operations["listForYouFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the Closet and Wishlist additions of collectors I follow, newest first */
        get: operations["listFollowingFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed/trending": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List shoes by recent trade count, then by demand */
        get: operations["listTrendingFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count my unread notifications */
        get: operations["getUnreadCount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark one notification as read, or all of them without `id` */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read one of my notifications */
        get: operations["getNotification"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read my notification settings */
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Turn notification categories on or off */
        patch: operations["updateNotificationSettings"];
        trace?: never;
    };
    "/account/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store this device’s push token */
        put: operations["savePushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trades/{id}/support/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List my support conversation about a trade, newest first */
        get: operations["listSupportMessages"];
        put?: never;
        /** Send support a message about a trade */
        post: operations["sendSupportMessage"];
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
        ProfileChanges: {
            username?: string;
            sizeUS?: number;
            favouriteBrands?: string[];
        };
        AddressInput: {
            name: string;
            line1: string;
            line2?: string | null;
            city: string;
            state: string;
            postalCode: string;
        };
        UnlistedShoe: {
            brand: string;
            name: string;
            colourway: string;
            sku: string;
            sizeCategory?: components["schemas"]["SizeCategory"];
        };
        /** @enum {string} */
        SizeCategory: "men" | "women" | "youth";
        ShoeApproval: {
            brand?: string;
            name?: string;
            colourway?: string;
            sku?: string;
            sizeCategory?: components["schemas"]["SizeCategory"];
            /** Format: date */
            releaseDate?: string;
            estimatedValueCents: number;
        };
        ShoeMerge: {
            targetShoeId: string;
            /** @description Adds the submitted SKU to the target’s style codes. */
            keepsSku?: boolean;
        };
        /** @enum {string} */
        Condition: "deadstock" | "used";
        ClosetItemInput: {
            shoeId: string;
            sizeUS: number;
            condition: components["schemas"]["Condition"];
            hasBox: boolean;
            willingness: components["schemas"]["Willingness"];
            /** @default [] */
            photoUrls?: string[];
            flawNote?: string | null;
        };
        /**
         * @description 1 is Open, 2 is Maybe, 3 is Untouchable.
         * @enum {number}
         */
        Willingness: 1 | 2 | 3;
        ClosetItemChanges: {
            shoeId?: string;
            sizeUS?: number;
            condition?: components["schemas"]["Condition"];
            hasBox?: boolean;
            willingness?: components["schemas"]["Willingness"];
            photoUrls?: string[];
            flawNote?: string | null;
        };
        ImportPreviewRequest: {
            /** @description The file’s cells, blank rows included. */
            rows: string[][];
            fileName?: string | null;
            /** @description The field of each column. Replaces the proposed mapping. */
            mapping?: (components["schemas"]["ImportField"] | null)[] | null;
            defaults?: components["schemas"]["ImportDefaults"] | null;
            corrections?: components["schemas"]["ImportCorrection"][] | null;
            /**
             * @description `corrected` previews only the rows in `corrections`.
             * @enum {string}
             */
            scope?: "all" | "corrected";
        };
        /** @enum {string} */
        ImportField: "sku" | "name" | "size" | "condition" | "box" | "willingness" | "quantity" | "brand" | "colourway" | "flawNote" | "sold";
        /** @description Values for the rows that give none. */
        ImportDefaults: {
            condition?: components["schemas"]["Condition"];
            hasBox?: boolean;
            willingness?: components["schemas"]["Willingness"];
        };
        /** @description Values that replace those of one row. */
        ImportCorrection: {
            condition?: components["schemas"]["Condition"];
            hasBox?: boolean;
            willingness?: components["schemas"]["Willingness"];
            row: number;
            shoeId?: string;
            /** @description True accepts the row’s `proposedShoe`, unless `shoeId` is given. */
            isUnlisted?: boolean;
            sizeUS?: number;
            quantity?: number;
            flawNote?: string;
            /** @description False skips the row. True includes a row that would be skipped. */
            isIncluded?: boolean;
        };
        ImportRequest: {
            /** @description The file’s cells, blank rows included. */
            rows: string[][];
            fileName?: string | null;
            /** @description The field of each column. Replaces the proposed mapping. */
            mapping?: (components["schemas"]["ImportField"] | null)[] | null;
            defaults?: components["schemas"]["ImportDefaults"] | null;
            corrections?: components["schemas"]["ImportCorrection"][] | null;
        };
        /** @enum {string} */
        CashPayer: "from" | "to" | "none";
        /** @enum {string} */
        QueueName: "expected" | "toInspect" | "toShipOnward" | "toReturn" | "reviews" | "exceptions";
        /** @description A fail needs `reason`, `note` and `photoUrls`. */
        PairVerdict: {
            itemId: string;
            /** @enum {string} */
            result: "pass" | "fail";
            reason?: components["schemas"]["FailReason"] | null;
            note?: string | null;
            photoUrls?: string[] | null;
        };
        /** @enum {string} */
        FailReason: "not_authentic" | "condition_mismatch" | "defect" | "wrong_size" | "wrong_shoe" | "box_mismatch" | "missing" | "other";
        MemberReport: {
            /** @enum {string} */
            reason: "counterfeit" | "scam" | "harassment" | "spam" | "other";
            note?: string;
        };
        ErrorBody: {
            code: string;
            message: string;
            field?: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            id: string;
            /** @description Null until profile setup. */
            username: string | null;
            avatarUrl: string | null;
            trusted: boolean;
            completedTrades: number;
            email: string | null;
            sizeUS: number | null;
            favouriteBrands: string[];
            /** @enum {string} */
            role: "trader" | "authenticator";
            hasStandingFail: boolean;
            address: components["schemas"]["Address"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        Passkey: {
            id: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
            lastUsedAt: string | null;
        };
        DeletionBlocker: {
            tradeId: string;
            code: string;
            statusLabel: string;
        };
        Shoe: {
            id: string;
            sku: string;
            name: string;
            brand: string;
            colourway: string;
            releaseDate: string | null;
            sizeCategory: components["schemas"]["SizeCategory"];
            stockImageUrl: string;
            /** @description False when the stock image is a photo. */
            isIllustration: boolean;
            estimatedValueCents: number;
            /** @enum {string} */
            status: "approved" | "pending";
            /** @description Present on a declined pending shoe, until it is resubmitted. */
            declineReason?: string;
        };
        ShoeSubmission: {
            shoe: components["schemas"]["Shoe"];
            submittedBy: components["schemas"]["MemberSummary"] | null;
            /** Format: date-time */
            submittedAt: string;
            /** @description The distinct sizes of the member’s pairs. */
            sizes: number[];
            photoUrls: string[];
            /** @description Merge candidates, likeliest first. */
            similarShoes: components["schemas"]["Shoe"][];
        };
        MemberSummary: {
            id: string;
            /** @description Null once the member has deleted their account. */
            username: string | null;
            avatarUrl: string | null;
            trusted: boolean;
            completedTrades: number;
        };
        ClosetItem: {
            id: string;
            ownerId: string;
            shoeId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            condition: components["schemas"]["Condition"];
            hasBox: boolean;
            willingness: components["schemas"]["Willingness"];
            photoUrls: string[];
            /** @description The first photo, or else the stock image. */
            coverUrl: string;
            flawNote: string | null;
            estimatedValueCents: number;
            locked: boolean;
            /** @description Another member can ask for the pair. */
            isRequestable: boolean;
            /** @description The owner can offer the pair. */
            isOfferable: boolean;
            needsPhotos: boolean;
            awaitsApproval: boolean;
            /** @description Null for all but the owner. */
            lockTradeId: string | null;
            /** @description Null for all but the owner. */
            inspectionHold: ("flagged" | "needs_correction") | null;
            verifiedAt: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        ClosetSummary: {
            pairCount: number;
            estimatedValueCents: number;
            openToTradeCount: number;
            /** @description Collectors who want a public pair in its size, up to MAX_WANTED_BY_COUNT. */
            wantedByCount: number;
            needsPhotosCount: number;
            needsCorrectionCount: number;
            brands: string[];
            sizes: {
                sizeUS: number;
                sizeCategory: components["schemas"]["SizeCategory"];
            }[];
        };
        ClosetBulkResult: {
            changedItemIds: string[];
            skippedItems: {
                item: components["schemas"]["ClosetItem"];
                /** @enum {string} */
                reason: "locked" | "in_offer";
            }[];
        };
        PairDetail: {
            id: string;
            ownerId: string;
            shoeId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            condition: components["schemas"]["Condition"];
            hasBox: boolean;
            willingness: components["schemas"]["Willingness"];
            photoUrls: string[];
            /** @description The first photo, or else the stock image. */
            coverUrl: string;
            flawNote: string | null;
            estimatedValueCents: number;
            locked: boolean;
            /** @description Another member can ask for the pair. */
            isRequestable: boolean;
            /** @description The owner can offer the pair. */
            isOfferable: boolean;
            needsPhotos: boolean;
            awaitsApproval: boolean;
            /** @description Null for all but the owner. */
            lockTradeId: string | null;
            /** @description Null for all but the owner. */
            inspectionHold: ("flagged" | "needs_correction") | null;
            verifiedAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description The viewer wants it in this size. */
            isOnWishlist: boolean;
            owner: components["schemas"]["MemberSummary"];
            /** @description Empty for all but the owner. */
            pendingOffers: components["schemas"]["PairOffer"][];
            /** @description For the owner of a pair with an inspection hold. */
            latestFail: components["schemas"]["PastFail"] | null;
        };
        PairOffer: {
            id: string;
            counterparty: components["schemas"]["MemberSummary"];
            /** @description The offer asks the owner for the pair. */
            isReceived: boolean;
            /** Format: date-time */
            expiresAt: string;
        };
        PastFail: {
            reason: components["schemas"]["FailReason"];
            reasonLabel: string;
            note: string;
            /** @description Each needs the bearer token. */
            photoUrls: string[];
            /** Format: date-time */
            at: string;
            tradeId: string;
        };
        MemberClosetItem: {
            id: string;
            ownerId: string;
            shoeId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            condition: components["schemas"]["Condition"];
            hasBox: boolean;
            willingness: components["schemas"]["Willingness"];
            photoUrls: string[];
            /** @description The first photo, or else the stock image. */
            coverUrl: string;
            flawNote: string | null;
            estimatedValueCents: number;
            locked: boolean;
            /** @description Another member can ask for the pair. */
            isRequestable: boolean;
            /** @description The owner can offer the pair. */
            isOfferable: boolean;
            needsPhotos: boolean;
            awaitsApproval: boolean;
            /** @description Null for all but the owner. */
            lockTradeId: string | null;
            /** @description Null for all but the owner. */
            inspectionHold: ("flagged" | "needs_correction") | null;
            verifiedAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description The viewer wants it in this size. */
            isOnWishlist: boolean;
        };
        WishlistItem: {
            id: string;
            ownerId: string;
            shoeId: string;
            shoe: components["schemas"]["Shoe"];
            sizes: number[];
            /** @description For the owner’s own size if it is listed, otherwise for the smallest. */
            estimatedValueCents: number;
            /** Format: date-time */
            createdAt: string;
            /** @description Pairs in these sizes that I can ask for. */
            availableCount: number;
            /** @description Their owners who want a pair of mine. */
            mutualOwnerCount: number;
            /** @description Only the newest pairs were checked, so `mutualOwnerCount` is a lower bound. */
            isMutualOwnerCountCapped: boolean;
        };
        WishlistSummary: {
            itemCount: number;
            sizesByShoeId: {
                [key: string]: number[];
            };
        };
        MemberWishlistItem: {
            id: string;
            ownerId: string;
            shoeId: string;
            shoe: components["schemas"]["Shoe"];
            sizes: number[];
            /** @description For the owner’s own size if it is listed, otherwise for the smallest. */
            estimatedValueCents: number;
            /** Format: date-time */
            createdAt: string;
            /** @description A requestable pair of mine in one of these sizes. */
            myItemId: string | null;
        };
        ImportPreview: {
            rowsTotal: number;
            rowsOk: number;
            pairCount: number;
            errors: {
                row: number;
                message: string;
            }[];
            headerRow: number | null;
            columns: components["schemas"]["ImportColumn"][];
            rows: components["schemas"]["ImportRow"][];
            /** @description Every shoe that `rows` refers to. */
            shoes: components["schemas"]["Shoe"][];
        };
        ImportColumn: {
            title: string;
            samples: string[];
            field: components["schemas"]["ImportField"] | null;
        };
        ImportRow: {
            /** @description The row number that the spreadsheet shows. */
            row: number;
            /** @enum {string} */
            status: "ready" | "error" | "skipped";
            skipReason: ("member" | "duplicate" | "sold" | "zero_quantity" | "heading") | null;
            /** @description The shoe and size as the file gives them. */
            source: {
                sku: string;
                name: string;
                brand: string;
                colourway: string;
                size: string;
                sizeCategory: components["schemas"]["SizeCategory"];
            };
            shoeId: string | null;
            proposedShoe: components["schemas"]["ProposedShoe"] | null;
            /** @description The import will create `proposedShoe`. */
            isUnlisted: boolean;
            sizeUS: number | null;
            condition: components["schemas"]["Condition"] | null;
            hasBox: boolean | null;
            willingness: components["schemas"]["Willingness"] | null;
            quantity: number | null;
            flawNote: string;
            problems: components["schemas"]["ImportProblem"][];
            /** @description `defaults.condition` would fill it. */
            isConditionMissing: boolean;
            suggestedShoeIds: string[];
            /** @description The first suggestion is the only close match for the name. */
            isStrongMatch: boolean;
            suggestedSizeUS: number | null;
        };
        /** @description An unlisted shoe as a spreadsheet describes it. */
        ProposedShoe: {
            brand: string;
            name: string;
            colourway: string;
            sku: string;
            sizeCategory: components["schemas"]["SizeCategory"];
        };
        ImportProblem: {
            /** @enum {string} */
            field: "shoeId" | "sizeUS" | "condition" | "hasBox" | "willingness" | "quantity" | "flawNote";
            message: string;
            /** @description One answer resolves all problems with the same field and key. */
            groupKey: string | null;
        };
        ImportJob: {
            rowsTotal: number;
            rowsOk: number;
            pairCount: number;
            errors: {
                row: number;
                message: string;
            }[];
            id: string;
            ownerId: string;
            fileName: string | null;
            needsPhotosCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        RecentImport: {
            id: string;
            fileName: string | null;
            pairCount: number;
            /** Format: date-time */
            createdAt: string;
            /** @description Its pairs still in the Closet. */
            remainingPairCount: number;
        };
        ImportUndoResult: {
            removedCount: number;
            /** @description Pairs kept because they are in an offer or trade. */
            keptCount: number;
        };
        ShoeDetail: {
            id: string;
            sku: string;
            name: string;
            brand: string;
            colourway: string;
            releaseDate: string | null;
            sizeCategory: components["schemas"]["SizeCategory"];
            stockImageUrl: string;
            /** @description False when the stock image is a photo. */
            isIllustration: boolean;
            estimatedValueCents: number;
            /** @enum {string} */
            status: "approved" | "pending";
            /** @description Present on a declined pending shoe, until it is resubmitted. */
            declineReason?: string;
            /** @description Public pairs marked Open or Maybe. */
            supply: number;
            /** @description Wishlists that hold the shoe. */
            demand: number;
            tradeCount: number;
            mySizeUS: number | null;
            /** @description Empty when not on my Wishlist. */
            myWishlistSizes: number[];
            selectedSize: components["schemas"]["SizeMarket"];
            /** @description Collectors whom I can ask for the selected size. */
            ownerCount: number;
            /** @description The selected size’s latest trades, oldest first. */
            valuePoints: components["schemas"]["ValuePoint"][];
            /** @description Sizes with an available pair, a Wishlist entry or a trade. */
            sizes: components["schemas"]["SizeMarket"][];
            recentTrades: components["schemas"]["PastTrade"][];
            ownerPhotoUrls: string[];
        };
        SizeMarket: {
            sizeUS: number;
            estimatedValueCents: number;
            /** @enum {string} */
            estimateSource: "trades" | "catalogue";
            tradeCount: number;
            /** @description Requestable pairs in this size. */
            availableCount: number;
            /** @description Collectors who want this size. */
            demand: number;
        };
        ValuePoint: {
            /** Format: date-time */
            at: string;
            valueCents: number;
        };
        PastTrade: {
            id: string;
            /** Format: date-time */
            at: string;
            sizeUS: number;
            cashCents: number;
            /** @description The pair’s cash-adjusted value. */
            valueCents: number;
        };
        OwnerListing: {
            owner: components["schemas"]["MemberSummary"];
            pair: components["schemas"]["ClosetItem"];
            /** @description `myPair` is on the owner’s Wishlist. */
            isMutual: boolean;
            myPair: components["schemas"]["ClosetItem"] | null;
            offer: components["schemas"]["SuggestedOffer"];
        };
        SuggestedOffer: {
            toUserId: string;
            /** @description Empty when I have no pair to suggest. */
            fromItemIds: string[];
            toItemIds: string[];
            cashCents: number;
            /** @enum {string} */
            cashPayer: "from" | "to" | "none";
        };
        Offer: {
            id: string;
            fromUserId: string;
            toUserId: string;
            fromItemIds: string[];
            toItemIds: string[];
            fromItems: components["schemas"]["PairSnapshot"][];
            toItems: components["schemas"]["PairSnapshot"][];
            cashCents: number;
            cashPayer: components["schemas"]["CashPayer"];
            status: components["schemas"]["OfferStatus"];
            parentOfferId: string | null;
            tradeId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            updatedAt: string;
            expiryReason: ("timed_out" | "pair_traded" | "pair_changed" | "pair_unavailable" | "member_unavailable") | null;
            expiryMessage: string | null;
            isSizeSwap: boolean;
            viewerSide: components["schemas"]["OfferSide"];
            counterparty: components["schemas"]["MemberSummary"];
            viewerCost: components["schemas"]["OfferCost"] | null;
            allowedActions: ("accept" | "counter" | "decline" | "cancel")[];
        };
        /** @description A pair as it was listed when the offer was sent or the trade was agreed. */
        PairSnapshot: {
            itemId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            /** @enum {string} */
            condition: "deadstock" | "used";
            hasBox: boolean;
            flawNote: string | null;
            photoUrls: string[];
            coverUrl: string;
            estimatedValueCents: number;
        };
        /** @enum {string} */
        OfferStatus: "pending" | "countered" | "accepted" | "declined" | "cancelled" | "expired";
        /** @enum {string} */
        OfferSide: "from" | "to";
        /** @description What the caller pays if the pending offer is accepted. */
        OfferCost: {
            cashCents: number;
            feeCents: number;
            totalCents: number;
        };
        ActionCounts: {
            offerCount: number;
            tradeCount: number;
        };
        OfferQuote: {
            toUser: components["schemas"]["MemberSummary"];
            fromItems: components["schemas"]["PairSnapshot"][];
            toItems: components["schemas"]["PairSnapshot"][];
            balancingCash: components["schemas"]["CashTerms"];
            /** @description The caller’s fee for each number of pairs that they can send. */
            fees: {
                pairCount: number;
                feeCents: number;
            }[];
        };
        CashTerms: {
            cashCents: number;
            cashPayer: components["schemas"]["CashPayer"];
        };
        OfferDetail: {
            id: string;
            fromUserId: string;
            toUserId: string;
            fromItemIds: string[];
            toItemIds: string[];
            fromItems: components["schemas"]["PairSnapshot"][];
            toItems: components["schemas"]["PairSnapshot"][];
            cashCents: number;
            cashPayer: components["schemas"]["CashPayer"];
            status: components["schemas"]["OfferStatus"];
            parentOfferId: string | null;
            tradeId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            updatedAt: string;
            expiryReason: ("timed_out" | "pair_traded" | "pair_changed" | "pair_unavailable" | "member_unavailable") | null;
            expiryMessage: string | null;
            isSizeSwap: boolean;
            viewerSide: components["schemas"]["OfferSide"];
            counterparty: components["schemas"]["MemberSummary"];
            viewerCost: components["schemas"]["OfferCost"] | null;
            allowedActions: ("accept" | "counter" | "decline" | "cancel")[];
            /** @description The whole negotiation, oldest first. */
            versions: components["schemas"]["OfferVersion"][];
        };
        OfferVersion: {
            id: string;
            status: components["schemas"]["OfferStatus"];
            viewerSide: components["schemas"]["OfferSide"];
            /** Format: date-time */
            createdAt: string;
            summary: string;
            /** @description Differences from the previous version. */
            changes: components["schemas"]["OfferChange"][];
        };
        OfferChange: {
            /** @enum {string} */
            type: "pair_added" | "pair_removed" | "cash_changed";
            description: string;
        };
        /** @description A trade as one of its two members sees it. */
        Trade: {
            id: string;
            /** @description The short code, such as 7K4M-92QX. */
            code: string;
            status: components["schemas"]["TradeStatus"];
            isSizeSwap: boolean;
            cashCents: number;
            cashPayerId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            offerId: string;
            isSettled: boolean;
            situation: components["schemas"]["TradeSituation"];
            statusPill: components["schemas"]["StatusPill"];
            headline: string;
            explanation: string;
            /** @description `label` precedes the time, as in “You must ship by”. */
            deadline: {
                label: string;
                /** Format: date-time */
                at: string;
                isMine: boolean;
            } | null;
            /** @description The most important first. */
            allowedActions: components["schemas"]["TradeAction"][];
            amountDueCents: number;
            sides: components["schemas"]["TradeSide"][];
            timeline: components["schemas"]["TimelineStep"][];
            returnTimeline: components["schemas"]["TimelineStep"][] | null;
            address: components["schemas"]["Address"] | null;
            /** @description The inbound label, a PDF that needs the bearer token. */
            labelUrl: string | null;
            /** @description The contents of the label’s QR code. */
            qrPayload: string | null;
            inboundParcel: components["schemas"]["Parcel"] | null;
            outboundParcel: components["schemas"]["Parcel"] | null;
            charge: components["schemas"]["Charge"];
            refund: components["schemas"]["Refund"] | null;
            keptFeeCents: number;
            payouts: components["schemas"]["Payout"][];
            review: components["schemas"]["Review"] | null;
            reviewDeadlineAt: string | null;
            /** @description Returned pairs whose listing must be corrected or confirmed. */
            correctableItemIds: string[];
            events: components["schemas"]["TradeEvent"][];
        };
        /** @enum {string} */
        TradeStatus: "awaiting_payment" | "awaiting_shipment" | "in_transit" | "received" | "authenticating" | "passed" | "failed" | "complete" | "refunded" | "cancelled";
        /** @enum {string} */
        TradeSituation: "payment_due" | "payment_processing" | "awaiting_other_payment" | "shipment_due" | "inbound_in_transit" | "in_inspection" | "awaiting_other_pair" | "onward_pending" | "onward_in_transit" | "onward_delivered" | "complete" | "do_not_ship" | "return_on_arrival" | "address_needed" | "return_pending" | "return_in_transit" | "return_delivered" | "undeliverable" | "lost";
        StatusPill: {
            label: string;
            /** @enum {string} */
            tone: "neutral" | "accent" | "success" | "danger";
        };
        /** @enum {string} */
        TradeAction: "pay" | "view_label" | "confirm_address" | "claim_payout" | "confirm_receipt" | "correct_listing" | "find_another_owner" | "request_review" | "change_address";
        /** @description The optional fields are on the viewer’s side only. */
        TradeSide: {
            userId: string;
            member: components["schemas"]["MemberSummary"];
            itemIds: string[];
            authResult: components["schemas"]["AuthResult"];
            statusPill: components["schemas"]["StatusPill"];
            isMine: boolean;
            pairs: components["schemas"]["TradePair"][];
            inboundTracking?: string | null;
            /** @description Of the onward or return parcel that is addressed to this side. */
            outboundTracking?: string | null;
            /** @description The inbound label, a PDF that needs the bearer token. */
            labelUrl?: string | null;
            failReason?: components["schemas"]["FailReason"] | null;
            paymentId?: string | null;
            amountCents?: number;
        };
        /** @enum {string} */
        AuthResult: "pending" | "pass" | "fail";
        /** @description Only the sender and authenticators get `evidence`. */
        TradePair: {
            itemId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            /** @enum {string} */
            condition: "deadstock" | "used";
            hasBox: boolean;
            flawNote: string | null;
            photoUrls: string[];
            coverUrl: string;
            estimatedValueCents: number;
            authResult: components["schemas"]["AuthResult"];
            evidence?: components["schemas"]["FailEvidence"];
        };
        FailEvidence: {
            reason: components["schemas"]["FailReason"];
            reasonLabel: string;
            note: string;
            /** @description Each needs the bearer token. */
            photoUrls: string[];
            /** Format: date-time */
            at: string;
        };
        TimelineStep: {
            label: string;
            /** @enum {string} */
            state: "done" | "current" | "upcoming" | "failed";
            at: string | null;
        };
        Parcel: {
            id: string;
            /** @enum {string} */
            kind: "inbound" | "onward" | "return";
            /** @enum {string} */
            status: "pending" | "in_transit" | "delivered" | "received" | "undeliverable" | "lost" | "voided" | "replaced";
            statusPill: components["schemas"]["StatusPill"];
            trackingNumber: string | null;
            carrier: string | null;
            shippedAt: string | null;
            /** Format: date-time */
            lastEventAt: string;
        };
        Charge: {
            /** @description The sum of `cashCents` and `feeCents`. */
            amountCents: number;
            cashCents: number;
            feeCents: number;
            /** @enum {string} */
            status: "unpaid" | "processing" | "paid";
            card: components["schemas"]["Card"] | null;
        };
        Card: {
            brand: string;
            last4: string;
        };
        /** @description Everything refunded to one side of a trade. */
        Refund: {
            amountCents: number;
            /** @enum {string} */
            status: "pending" | "succeeded";
            lines: {
                label: string;
                amountCents: number;
                /** @enum {string} */
                status: "pending" | "succeeded";
            }[];
            card: components["schemas"]["Card"] | null;
        };
        Payout: {
            id: string;
            /** @enum {string} */
            kind: "cash" | "compensation";
            label: string;
            amountCents: number;
            /** @enum {string} */
            status: "pending" | "succeeded";
            statusPill: components["schemas"]["StatusPill"];
            claimUrl: string | null;
        };
        Review: {
            /** @enum {string} */
            status: "pending" | "upheld" | "overturned";
            statusPill: components["schemas"]["StatusPill"];
            /** @description Addressed to the sender. */
            explanation: string;
            message: string | null;
            decisionNote: string | null;
            /** Format: date-time */
            requestedAt: string;
            decidedAt: string | null;
        };
        TradeEvent: {
            id: string;
            tradeId: string;
            /** @enum {string} */
            type: "awaiting_payment" | "awaiting_shipment" | "in_transit" | "received" | "authenticating" | "passed" | "failed" | "complete" | "refunded" | "cancelled" | "payment_succeeded" | "payment_declined" | "address_changed" | "parcel_shipped" | "parcel_received" | "verdict_recorded" | "parcel_dispatched" | "parcel_delivered" | "parcel_undeliverable" | "parcel_lost" | "review_requested" | "review_decided" | "refund_retried" | "refund_succeeded" | "payout_confirmed" | "payout_succeeded";
            label: string;
            note: string | null;
            /** Format: date-time */
            at: string;
        };
        TradeSummary: {
            id: string;
            /** @description The short code, such as 7K4M-92QX. */
            code: string;
            status: components["schemas"]["TradeStatus"];
            statusPill: components["schemas"]["StatusPill"];
            headline: string;
            needsAction: boolean;
            deadlineAt: string | null;
            otherMember: components["schemas"]["MemberSummary"];
            give: components["schemas"]["PairsPreview"];
            get: components["schemas"]["PairsPreview"];
            isSizeSwap: boolean;
            cashCents: number;
            cashPayerId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @description A side’s first pair, and how many it sends. */
        PairsPreview: {
            pairCount: number;
            shoeId: string;
            shoeName: string;
            sizeUS: number;
            sizeCategory: components["schemas"]["SizeCategory"];
            coverUrl: string;
        };
        Checkout: {
            /** @description The sum of `cashCents` and `feeCents`. */
            amountCents: number;
            cashCents: number;
            feeCents: number;
            paymentId: string;
            /** @description For the card adapter, which authorises the payment at the provider. */
            clientParameters: {
                [key: string]: string;
            };
        };
        QueueCounts: {
            expected: number;
            toInspect: number;
            toShipOnward: number;
            toReturn: number;
            reviews: number;
            exceptions: number;
        };
        QueueEntry: {
            id: string;
            /** @enum {string} */
            kind: "label_issued" | "inbound_parcel" | "inspection" | "onward_parcel" | "return_parcel" | "review" | "stalled_parcel" | "undeliverable_parcel" | "missing_address" | "missing_label" | "failed_refund" | "failed_payout" | "compensation";
            label: string;
            tradeId: string;
            code: string;
            /** @description The sender of the pairs, or who is owed the money. */
            userId: string;
            username: string | null;
            pairsPreview: components["schemas"]["PairsPreview"];
            /** Format: date-time */
            listedAt: string;
            dueAt: string | null;
        };
        ParcelLookup: {
            tradeId: string;
            /** @description The sender, when the code identifies one. */
            userId: string | null;
        };
        /** @description A trade as the centre sees it. */
        Inspection: {
            id: string;
            /** @description The short code, such as 7K4M-92QX. */
            code: string;
            status: components["schemas"]["TradeStatus"];
            isSizeSwap: boolean;
            cashCents: number;
            cashPayerId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            statusLabel: string;
            sides: components["schemas"]["InspectionSide"][];
            events: components["schemas"]["InspectionEvent"][];
        };
        InspectionSide: {
            userId: string;
            member: components["schemas"]["MemberSummary"];
            itemIds: string[];
            authResult: components["schemas"]["AuthResult"];
            statusPill: components["schemas"]["StatusPill"];
            inboundTracking: string | null;
            /** @description Of the onward or return parcel that is addressed to this side. */
            outboundTracking: string | null;
            /** @description The inbound label, a PDF that needs the bearer token. */
            labelUrl: string | null;
            failReason: components["schemas"]["FailReason"] | null;
            paymentId: string | null;
            amountCents: number;
            pairs: components["schemas"]["InspectionPair"][];
            allowedActions: components["schemas"]["InspectionAction"][];
            /** @description What happens next to this side’s pairs. */
            guidance: string;
            /** @description Sentences, the main one first. */
            failConsequences: string[];
            dueAt: string | null;
            inboundParcel: components["schemas"]["InspectionParcel"] | null;
            /** @description Holds this side’s pairs. Dispatch it with `userId` = `trader.id`. */
            outboundParcel: components["schemas"]["InspectionParcel"] | null;
            transfers: components["schemas"]["InspectionTransfer"][];
            review: components["schemas"]["Review"] | null;
        };
        /** @description `earlierFail` is a `not_authentic` verdict on the same sender, shoe and size. */
        InspectionPair: {
            itemId: string;
            shoe: components["schemas"]["Shoe"];
            sizeUS: number;
            /** @enum {string} */
            condition: "deadstock" | "used";
            hasBox: boolean;
            flawNote: string | null;
            photoUrls: string[];
            coverUrl: string;
            estimatedValueCents: number;
            authResult: components["schemas"]["AuthResult"];
            evidence?: components["schemas"]["FailEvidence"];
            earlierFail?: components["schemas"]["PastFail"];
        };
        /** @enum {string} */
        InspectionAction: "receive" | "pass" | "fail" | "dispatch" | "decide_review";
        /** @description `trader` is the sender of an inbound parcel, or the recipient of any other. */
        InspectionParcel: {
            id: string;
            /** @enum {string} */
            kind: "inbound" | "onward" | "return";
            /** @enum {string} */
            status: "pending" | "in_transit" | "delivered" | "received" | "undeliverable" | "lost" | "voided" | "replaced";
            statusPill: components["schemas"]["StatusPill"];
            trackingNumber: string | null;
            carrier: string | null;
            shippedAt: string | null;
            /** Format: date-time */
            lastEventAt: string;
            trader: components["schemas"]["MemberSummary"];
            address: components["schemas"]["Address"] | null;
            labelUrl: string | null;
            isStalled: boolean;
            /** @description It can be marked delivered or lost. */
            canResolve: boolean;
            /** @description It is held until an address is confirmed. */
            canSetAddress: boolean;
        };
        /** @description A refund or payout. */
        InspectionTransfer: {
            id: string;
            label: string;
            amountCents: number;
            /** @enum {string} */
            status: "awaiting_confirmation" | "pending" | "succeeded" | "failed";
            statusPill: components["schemas"]["StatusPill"];
            allowedAction: ("retry_refund" | "confirm_payout") | null;
        };
        InspectionEvent: {
            id: string;
            tradeId: string;
            /** @enum {string} */
            type: "awaiting_payment" | "awaiting_shipment" | "in_transit" | "received" | "authenticating" | "passed" | "failed" | "complete" | "refunded" | "cancelled" | "payment_succeeded" | "payment_declined" | "address_changed" | "parcel_shipped" | "parcel_received" | "verdict_recorded" | "parcel_dispatched" | "parcel_delivered" | "parcel_undeliverable" | "parcel_lost" | "review_requested" | "review_decided" | "refund_retried" | "refund_succeeded" | "payout_confirmed" | "payout_succeeded";
            label: string;
            note: string | null;
            /** Format: date-time */
            at: string;
            userId: string | null;
            authenticatorName: string | null;
        };
        Collector: {
            id: string;
            /** @description Null once the member has deleted their account. */
            username: string | null;
            avatarUrl: string | null;
            trusted: boolean;
            completedTrades: number;
            sizeUS: number | null;
            followerCount: number;
            isFollowing: boolean;
        };
        MemberProfile: {
            id: string;
            /** @description Null once the member has deleted their account. */
            username: string | null;
            avatarUrl: string | null;
            trusted: boolean;
            completedTrades: number;
            sizeUS: number | null;
            followerCount: number;
            isFollowing: boolean;
            favouriteBrands: string[];
            followingCount: number;
            /** Format: date-time */
            createdAt: string;
            /** @description The viewer has blocked this member. */
            isBlocked: boolean;
            /** @description The viewer can follow this member and send them offers. */
            canInteract: boolean;
            /** @description Their requestable pairs on the viewer’s Wishlist, one per shoe and size. */
            theirMatchingItemIds: string[];
            /** @description The viewer’s requestable pairs on their Wishlist, one per shoe and size. */
            myMatchingItemIds: string[];
        };
        ForYouItem: components["schemas"]["FeedMatch"] | components["schemas"]["FeedShoe"];
        FeedMatch: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "match";
            id: string;
            /** @enum {string} */
            reason: "mutual" | "on_my_wishlist" | "on_their_wishlist" | "favourite_brand" | "my_size";
            member: components["schemas"]["MemberSummary"];
            theirPair: components["schemas"]["ClosetItem"];
            /** @description Null when the viewer has no pair to trade for it. */
            myPair: components["schemas"]["ClosetItem"] | null;
            /** @description A body for POST /offers. Null when `myPair` is. */
            offer: components["schemas"]["SuggestedOffer"] | null;
        };
        /** @description A catalogue shoe of a favourite brand. */
        FeedShoe: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "shoe";
            id: string;
            shoe: components["schemas"]["Shoe"];
        };
        Activity: components["schemas"]["ClosetActivity"] | components["schemas"]["WishlistActivity"];
        ClosetActivity: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "closet";
            id: string;
            member: components["schemas"]["MemberSummary"];
            /** @description False for an addition. True when pairs were opened to trade, or a Wishlist shoe gained a size. */
            isUpdate: boolean;
            /** Format: date-time */
            createdAt: string;
            pairCount: number;
            pairs: components["schemas"]["ClosetItem"][];
        };
        WishlistActivity: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "wishlist";
            id: string;
            member: components["schemas"]["MemberSummary"];
            /** @description False for an addition. True when pairs were opened to trade, or a Wishlist shoe gained a size. */
            isUpdate: boolean;
            /** Format: date-time */
            createdAt: string;
            shoe: components["schemas"]["Shoe"];
            sizes: number[];
        };
        TrendingShoe: {
            id: string;
            sku: string;
            name: string;
            brand: string;
            colourway: string;
            releaseDate: string | null;
            sizeCategory: components["schemas"]["SizeCategory"];
            stockImageUrl: string;
            /** @description False when the stock image is a photo. */
            isIllustration: boolean;
            estimatedValueCents: number;
            /** @enum {string} */
            status: "approved" | "pending";
            /** @description Present on a declined pending shoe, until it is resubmitted. */
            declineReason?: string;
            /** @description Trades completed in the last TRENDING_WINDOW_DAYS. */
            recentTradeCount: number;
            supply: number;
            demand: number;
        };
        Notification: {
            id: string;
            /** @enum {string} */
            category: "offers" | "tradeUpdates" | "wishlistMatches" | "followers";
            title: string;
            body: string;
            subject: {
                /** @enum {string} */
                type: "offer" | "trade" | "support" | "shoe" | "pair" | "member";
                id: string;
            };
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        NotificationSettings: {
            offers: boolean;
            tradeUpdates: boolean;
            wishlistMatches: boolean;
            followers: boolean;
        };
        SupportMessage: {
            id: string;
            clientId: string | null;
            /** @enum {string} */
            author: "member" | "agent";
            agentName: string | null;
            text: string;
            /** Format: date-time */
            createdAt: string;
        };
        Address: {
            name: string;
            line1: string;
            line2?: string | null;
            city: string;
            state: string;
            postalCode: string;
        };
        MemberEvent: {
            /** @constant */
            type: "trade.updated";
            tradeId: string;
        } | {
            /** @constant */
            type: "offer.received";
            offerId: string;
        } | {
            /** @constant */
            type: "offer.updated";
            offerId: string;
        } | {
            /** @constant */
            type: "support.message";
            tradeId: string;
            messageId: string;
        } | {
            /** @constant */
            type: "notification.created";
            notificationId: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ProfileChanges = components['schemas']['ProfileChanges'];
export type AddressInput = components['schemas']['AddressInput'];
export type UnlistedShoe = components['schemas']['UnlistedShoe'];
export type SizeCategory = components['schemas']['SizeCategory'];
export type ShoeApproval = components['schemas']['ShoeApproval'];
export type ShoeMerge = components['schemas']['ShoeMerge'];
export type Condition = components['schemas']['Condition'];
export type ClosetItemInput = components['schemas']['ClosetItemInput'];
export type Willingness = components['schemas']['Willingness'];
export type ClosetItemChanges = components['schemas']['ClosetItemChanges'];
export type ImportPreviewRequest = components['schemas']['ImportPreviewRequest'];
export type ImportField = components['schemas']['ImportField'];
export type ImportDefaults = components['schemas']['ImportDefaults'];
export type ImportCorrection = components['schemas']['ImportCorrection'];
export type ImportRequest = components['schemas']['ImportRequest'];
export type CashPayer = components['schemas']['CashPayer'];
export type QueueName = components['schemas']['QueueName'];
export type PairVerdict = components['schemas']['PairVerdict'];
export type FailReason = components['schemas']['FailReason'];
export type MemberReport = components['schemas']['MemberReport'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type Session = components['schemas']['Session'];
export type User = components['schemas']['User'];
export type Passkey = components['schemas']['Passkey'];
export type DeletionBlocker = components['schemas']['DeletionBlocker'];
export type Shoe = components['schemas']['Shoe'];
export type ShoeSubmission = components['schemas']['ShoeSubmission'];
export type MemberSummary = components['schemas']['MemberSummary'];
export type ClosetItem = components['schemas']['ClosetItem'];
export type ClosetSummary = components['schemas']['ClosetSummary'];
export type ClosetBulkResult = components['schemas']['ClosetBulkResult'];
export type PairDetail = components['schemas']['PairDetail'];
export type PairOffer = components['schemas']['PairOffer'];
export type PastFail = components['schemas']['PastFail'];
export type MemberClosetItem = components['schemas']['MemberClosetItem'];
export type WishlistItem = components['schemas']['WishlistItem'];
export type WishlistSummary = components['schemas']['WishlistSummary'];
export type MemberWishlistItem = components['schemas']['MemberWishlistItem'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type ImportColumn = components['schemas']['ImportColumn'];
export type ImportRow = components['schemas']['ImportRow'];
export type ProposedShoe = components['schemas']['ProposedShoe'];
export type ImportProblem = components['schemas']['ImportProblem'];
export type ImportJob = components['schemas']['ImportJob'];
export type RecentImport = components['schemas']['RecentImport'];
export type ImportUndoResult = components['schemas']['ImportUndoResult'];
export type ShoeDetail = components['schemas']['ShoeDetail'];
export type SizeMarket = components['schemas']['SizeMarket'];
export type ValuePoint = components['schemas']['ValuePoint'];
export type PastTrade = components['schemas']['PastTrade'];
export type OwnerListing = components['schemas']['OwnerListing'];
export type SuggestedOffer = components['schemas']['SuggestedOffer'];
export type Offer = components['schemas']['Offer'];
export type PairSnapshot = components['schemas']['PairSnapshot'];
export type OfferStatus = components['schemas']['OfferStatus'];
export type OfferSide = components['schemas']['OfferSide'];
export type OfferCost = components['schemas']['OfferCost'];
export type ActionCounts = components['schemas']['ActionCounts'];
export type OfferQuote = components['schemas']['OfferQuote'];
export type CashTerms = components['schemas']['CashTerms'];
export type OfferDetail = components['schemas']['OfferDetail'];
export type OfferVersion = components['schemas']['OfferVersion'];
export type OfferChange = components['schemas']['OfferChange'];
export type Trade = components['schemas']['Trade'];
export type TradeStatus = components['schemas']['TradeStatus'];
export type TradeSituation = components['schemas']['TradeSituation'];
export type StatusPill = components['schemas']['StatusPill'];
export type TradeAction = components['schemas']['TradeAction'];
export type TradeSide = components['schemas']['TradeSide'];
export type AuthResult = components['schemas']['AuthResult'];
export type TradePair = components['schemas']['TradePair'];
export type FailEvidence = components['schemas']['FailEvidence'];
export type TimelineStep = components['schemas']['TimelineStep'];
export type Parcel = components['schemas']['Parcel'];
export type Charge = components['schemas']['Charge'];
export type Card = components['schemas']['Card'];
export type Refund = components['schemas']['Refund'];
export type Payout = components['schemas']['Payout'];
export type Review = components['schemas']['Review'];
export type TradeEvent = components['schemas']['TradeEvent'];
export type TradeSummary = components['schemas']['TradeSummary'];
export type PairsPreview = components['schemas']['PairsPreview'];
export type Checkout = components['schemas']['Checkout'];
export type QueueCounts = components['schemas']['QueueCounts'];
export type QueueEntry = components['schemas']['QueueEntry'];
export type ParcelLookup = components['schemas']['ParcelLookup'];
export type Inspection = components['schemas']['Inspection'];
export type InspectionSide = components['schemas']['InspectionSide'];
export type InspectionPair = components['schemas']['InspectionPair'];
export type InspectionAction = components['schemas']['InspectionAction'];
export type InspectionParcel = components['schemas']['InspectionParcel'];
export type InspectionTransfer = components['schemas']['InspectionTransfer'];
export type InspectionEvent = components['schemas']['InspectionEvent'];
export type Collector = components['schemas']['Collector'];
export type MemberProfile = components['schemas']['MemberProfile'];
export type ForYouItem = components['schemas']['ForYouItem'];
export type FeedMatch = components['schemas']['FeedMatch'];
export type FeedShoe = components['schemas']['FeedShoe'];
export type Activity = components['schemas']['Activity'];
export type ClosetActivity = components['schemas']['ClosetActivity'];
export type WishlistActivity = components['schemas']['WishlistActivity'];
export type TrendingShoe = components['schemas']['TrendingShoe'];
export type Notification = components['schemas']['Notification'];
export type NotificationSettings = components['schemas']['NotificationSettings'];
export type SupportMessage = components['schemas']['SupportMessage'];
export type Address = components['schemas']['Address'];
export type MemberEvent = components['schemas']['MemberEvent'];
export type $defs = Record<string, never>;
export interface operations {
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        expiresInMinutes: number;
                    };
                };
            };
            /** @description Too many codes were requested. */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The mail server did not accept the message. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    /** @description Spaces are ignored. A code of the wrong length is a wrong code. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The code is wrong, used or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revokeAllSessions: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createPasskeySignInOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        challenge: string;
                    } & {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    signInWithPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    credential: {
                        /** Format: base64url */
                        id: string;
                        /** Format: base64url */
                        rawId: string;
                        /** @constant */
                        type: "public-key";
                        response: {
                            /** Format: base64url */
                            clientDataJSON: string;
                            /** Format: base64url */
                            authenticatorData: string;
                            /** Format: base64url */
                            signature: string;
                        };
                    };
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The passkey, signature, challenge or origin is not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listPasskeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Passkey"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    registerPasskey: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default Passkey */
                    name?: string;
                    credential: {
                        /** Format: base64url */
                        id: string;
                        /** Format: base64url */
                        rawId: string;
                        /** @constant */
                        type: "public-key";
                        response: {
                            /** Format: base64url */
                            clientDataJSON: string;
                            /** Format: base64url */
                            attestationObject: string;
                        };
                    };
                };
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createPasskeyRegistrationOptions: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        challenge: string;
                    } & {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description The account has the maximum number of passkeys. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    removePasskey: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createAppleNonce: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        nonce: string;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    signInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    nonce: string;
                    identityToken: string;
                    /** @description Lets account deletion revoke the member’s Apple authorisation. */
                    authorizationCode?: string | null;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The signature, audience or nonce is not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Apple’s keys could not be fetched. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A trade is unsettled. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileChanges"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The username is taken. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    checkUsernameAvailability: {
        parameters: {
            query: {
                username: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        isAvailable: boolean;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    saveAddress: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressInput"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replaceAvatar: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    avatarUrl: string | null;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listDeletionBlockers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeletionBlocker"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getAppleAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getAndroidAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    }[];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getLinkPage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                section: "trades" | "offers" | "support" | "shoes" | "pairs" | "members";
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listBrands: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: string[];
                        nextCursor: null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    searchShoes: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                query?: string;
                brand?: string;
                /** @description Only shoes with a requestable pair in this size. */
                sizeUS?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Shoe"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    submitUnlistedShoe: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnlistedShoe"];
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shoe"];
                };
            };
            /** @description The member has too many shoes waiting for review. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    resubmitUnlistedShoe: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnlistedShoe"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shoe"];
                };
            };
            /** @description The shoe is approved, or the member has too many shoes waiting for review. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getStockImage: {
        parameters: {
            query?: {
                size?: "thumbnail" | "full";
            };
            header?: never;
            path: {
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listShoeSubmissions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ShoeSubmission"][];
                        nextCursor: string | null;
                        /** @description Shoes in the whole queue. */
                        totalCount: number;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    approveShoe: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShoeApproval"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shoe"];
                };
            };
            /** @description The shoe was already reviewed, or another shoe has its SKU. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    mergeShoe: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShoeMerge"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shoe"];
                };
            };
            /** @description The shoe was already reviewed, or another shoe has its SKU. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    declineShoe: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The shoe was already reviewed. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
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
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url: string;
                    };
                };
            };
            /** @description The file is over the byte limit. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The file is missing, is not a readable image, or is over the pixel limit. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: "thumbnail" | "full";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listCloset: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                query?: string;
                sort?: "newest" | "value" | "name";
                brand?: string;
                shoeId?: string;
                sizeUS?: number;
                sizeCategory?: components["schemas"]["SizeCategory"];
                condition?: components["schemas"]["Condition"];
                willingness?: number;
                state?: "offerable" | "requestable" | "needs_photos" | "needs_correction";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ClosetItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    addClosetItem: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClosetItemInput"];
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetItem"];
                };
            };
            /** @description A used pair has no photo, or a photo is not one of my uploads. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getClosetSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetSummary"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    setWillingnessOfItems: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    itemIds: string[];
                    willingness: components["schemas"]["Willingness"];
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetBulkResult"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteClosetItems: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    itemIds: string[];
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetBulkResult"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getPairDetail: {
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairDetail"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteClosetItem: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The pair is in a pending offer or locked in a trade. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateClosetItem: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClosetItemChanges"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetItem"];
                };
            };
            /** @description The pair is locked in a trade. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirmListing: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosetItem"];
                };
            };
            /** @description The pair is flagged, or has not been delivered back yet. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listMemberCloset: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                query?: string;
                sort?: "newest" | "value" | "name";
                brand?: string;
                shoeId?: string;
                sizeUS?: number;
                sizeCategory?: components["schemas"]["SizeCategory"];
                condition?: components["schemas"]["Condition"];
                willingness?: number;
                state?: "offerable" | "requestable";
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberClosetItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listWishlist: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                query?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["WishlistItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getWishlistSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishlistSummary"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    saveWishlistItem: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                shoeId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    sizes: number[];
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishlistItem"];
                };
            };
            /** @description The Wishlist is full. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    removeWishlistItem: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                shoeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listMemberWishlist: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                query?: string;
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberWishlistItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportPreviewRequest"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listRecentImports: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RecentImport"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    importPairs: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportRequest"];
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJob"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    undoImport: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportUndoResult"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    exportCloset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getImportTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getShoeDetail: {
        parameters: {
            query?: {
                /** @description Defaults to my size. */
                sizeUS?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShoeDetail"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listShoeTrades: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                sizeUS?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PastTrade"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listShoeOwners: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Comma-separated US sizes. Defaults to every size. */
                sizes?: string;
                /** @description The pair of mine that each offer gives. */
                swapItemId?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OwnerListing"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The pair to swap cannot be offered. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listOffers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                segment?: "received" | "sent" | "closed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Offer"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createOffer: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    fromItemIds: string[];
                    toItemIds: string[];
                    /** @default 0 */
                    cashCents?: number;
                    /** @default none */
                    cashPayer?: components["schemas"]["CashPayer"];
                    toUserId: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description `toUserId` is not a trader */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description A pair or the recipient is unavailable, or an identical offer is pending */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getActionCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActionCounts"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getOfferQuote: {
        parameters: {
            query: {
                toUserId: string;
                fromItemIds?: string;
                toItemIds?: string;
                parentOfferId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfferQuote"];
                };
            };
            /** @description `toUserId` is not a trader */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The recipient is unavailable, or the parent offer is no longer pending */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getOffer: {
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfferDetail"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    counterOffer: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    fromItemIds: string[];
                    toItemIds: string[];
                    /** @default 0 */
                    cashCents?: number;
                    /** @default none */
                    cashPayer?: components["schemas"]["CashPayer"];
                };
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description The offer is no longer pending, a pair is unavailable, or an identical offer is pending */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    acceptOffer: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description The offer is no longer pending, or a pair has changed or is unavailable */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    declineOffer: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description The offer is no longer pending */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cancelOffer: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description The offer is no longer pending */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receivePaymentWebhook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    [key: string]: unknown;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The provider’s signature is missing or invalid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receiveShippingWebhook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    [key: string]: unknown;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The provider’s signature is missing or invalid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receiveSupportWebhook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    [key: string]: unknown;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The provider’s signature is missing or invalid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listTrades: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                segment?: "active" | "history";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TradeSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getTrade: {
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    startCheckout: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            /** @description The side has paid, a charge is unresolved, or the trade has ended. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The payment provider is unreachable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    payTrade: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    paymentId: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description The card was declined or never authorised. */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The result is not known yet, or the trade has ended. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getLabel: {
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    changeTradeAddress: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressInput"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description The side has not paid, or its parcel has been dispatched. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirmReceipt: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description No parcel is in transit to the caller. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getQueueCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueCounts"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listQueue: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                queue: components["schemas"]["QueueName"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["QueueEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    lookUpParcel: {
        parameters: {
            query: {
                /** @description A QR payload, trade code, trade id or tracking number. */
                code: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ParcelLookup"];
                };
            };
            /** @description Nothing matches the code. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getInspection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tradeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receiveParcel: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The trade awaits its primary payment. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    recordVerdicts: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["PairVerdict"][];
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The parcel is not at the centre, or the verdict can no longer change. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    dispatchParcel: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    trackingNumber: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The parcel may not ship, or the tracking number belongs to another. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    decideReview: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    outcome: "upheld" | "overturned";
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description No review is pending, or the fail is the caller’s own. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    addressHeldParcel: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressInput"];
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description No parcel is held for the side. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    resolveShipment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                shipmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    outcome: "delivered" | "lost";
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The parcel is not with the carrier. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    retryRefund: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                refundId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirmPayout: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tradeId: string;
                payoutId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    requestReview: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    message?: string | null;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trade"];
                };
            };
            /** @description The side did not fail, has used its review, or is past the deadline. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    searchMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description The start of a username, with or without @. */
                query?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Collector"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getMemberProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberProfile"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listFollowers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Collector"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listFollowing: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Collector"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    reportMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberReport"];
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listSuggestedCollectors: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Collector"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    followMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description One member has blocked the other, or the caller follows the maximum number. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unfollowMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listBlockedMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    blockMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unblockMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listForYouFeed: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ForYouItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listFollowingFeed: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Activity"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listTrendingFeed: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TrendingShoe"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getUnreadCount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    id?: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getNotification: {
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
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notification"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateNotificationSettings: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    offers?: boolean;
                    tradeUpdates?: boolean;
                    wishlistMatches?: boolean;
                    followers?: boolean;
                };
            };
        };
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    savePushToken: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    pushToken: string;
                };
            };
        };
        responses: {
            /** @description Success. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listSupportMessages: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SupportMessage"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sendSupportMessage: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    /** @description Returned with the message, so that the sender can match its unsent copy. */
                    clientId?: string | null;
                };
            };
        };
        responses: {
            /** @description Success. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportMessage"];
                };
            };
            /** @description The request was refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
